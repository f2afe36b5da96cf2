import {formatHexColor} from '../../color';
import {addAsset, addSwatch, createSwatch} from '../../document';
import {copyLibraryProfile, loadChosenProfile} from '../../storage';

export function describeColor(context, color) {
  if (color.swatchId) {
    const {name} = context.document.swatches.get(color.swatchId);
    return color.tint < 1 ? `${name} ${Math.round(100 * color.tint)}%` : name;
  }
  return color.space === 'cmyk'
    ? color.components.map((component) => Math.round(component * 100)).join('/')
    : formatHexColor(context.getDisplayColor(color));
}

/** Adds a swatch for a process color, and returns a reference to it. */
export function addColorSwatch(editor, color) {
  const swatch = createSwatch(editor.getDocument(), {
    name: describeColor(editor.context, color),
    color,
  });
  editor.execute('Add swatch', (draft) => addSwatch(draft, {swatch}));
  return {swatchId: swatch.id, tint: 1, alpha: 1};
}

/** Makes a value of listPressProfileOptions the document's profile. CMYK colors keep their values. */
export async function choosePressProfile(editor, profileId) {
  try {
    const profile = await loadChosenProfile(
      editor,
      editor.getDocument(),
      profileId,
    );
    const asset = await copyLibraryProfile(editor, profileId);
    editor.context.pressProfiles.set(profileId, profile);
    editor.execute('Color profile', (draft) => {
      if (asset) addAsset(draft, {asset});
      draft.iccProfile = profileId;
    });
  } catch (error) {
    editor.showError(error);
  }
}
