import {getDefaultExportOptions} from '../../formats';
import {createId} from '../../runtime';
import {createPersistentStore} from '../../stores/persistent-store';

/** An app resource with the saved presets. Each is `{id, name}` with the options of exportFile. */
export function createPresetStore({services}) {
  return createPersistentStore(services.keyValueStore, 'exportPresets', {
    presets: [],
  });
}

/** A range that ends on the last page stays open-ended, so that it suits a longer document too. */
function getPresetFields({pages}, {layerIds, pageTo, ...options}) {
  return {...options, pageTo: pageTo === pages.length ? null : pageTo};
}

/** A preset with the same name is replaced. */
export function savePreset(store, {name, document, options}) {
  store.setState(({presets}) => ({
    presets: [
      ...presets.filter((preset) => preset.name !== name),
      {...getPresetFields(document, options), id: createId(), name},
    ],
  }));
}

export function deletePreset(store, presetId) {
  store.setState(({presets}) => ({
    presets: presets.filter(({id}) => id !== presetId),
  }));
}

export function getPresetOptions(document, {id, name, ...fields}) {
  return {...getDefaultExportOptions(document), ...fields};
}

export function matchesPreset(document, options, preset) {
  return Object.entries(getPresetFields(document, options)).every(
    ([key, value]) => preset[key] === value,
  );
}
