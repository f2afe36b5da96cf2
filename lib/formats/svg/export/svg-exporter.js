import {createTimeSlicer} from '../../../runtime';
import {LayerRasterizer} from '../../common/layer-rasterizer';
import {CSS_BLEND_MODES} from '../constants';
import {LAYER_WRITERS} from './layer-writers';
import {
  addAttributes,
  createElement,
  createImageElement,
  formatMatrix,
  omitDefault,
} from './markup';
import {supportsEffects, writeEffects} from './write-effects';
import {writeClippedLayers, writeMasks} from './write-masks';

function supportsLayer(layer) {
  const writer = LAYER_WRITERS[layer.type];
  return (
    Boolean(writer) &&
    (writer.supportsLayer?.(layer) ?? true) &&
    supportsEffects(layer)
  );
}

function getBlendStyle({type, blendMode}) {
  if (blendMode === 'passThrough') return null;
  if (blendMode !== 'normal')
    return `mix-blend-mode:${CSS_BLEND_MODES[blendMode]}`;
  return type === 'group' ? 'isolation:isolate' : null;
}

/** The state of the export of one page. */
export class SvgExporter {
  constructor({context, pageIndex, options, scale, signal}) {
    Object.assign(this, {context, pageIndex, options});
    this.rasterizer = new LayerRasterizer({
      context,
      scale,
      signal,
      supportsLayer,
      supportsBlendMode: (blendMode) => blendMode in CSS_BLEND_MODES,
    });
    this.yieldIfDue = createTimeSlicer(signal);
    this.definitions = [];
    this.idCounts = new Map();
  }

  /** Returns a unique XML id that resembles `name`. */
  createElementId(name) {
    const base = name.replace(/\W+/g, '_').replace(/^(?![A-Za-z_])/, '_');
    const count = (this.idCounts.get(base) ?? 0) + 1;
    this.idCounts.set(base, count);
    return count === 1 ? base : `${base}-${count}`;
  }

  /** Adds an element to the defs, and returns the `url(#id)` that refers to it. */
  addDefinition(name, attributes, content) {
    const id = this.createElementId(name);
    this.definitions.push(createElement(name, {id, ...attributes}, content));
    return `url(#${id})`;
  }

  /** Resolves to the content of a layer in its container, without its masks and effects, or to null. */
  async writeContent(layer) {
    if (this.rasterizer.needsRasterization(layer))
      return this.writeRaster(layer, {maskId: null, effects: []});
    return addAttributes(await LAYER_WRITERS[layer.type].write(layer, this), {
      transform: formatMatrix(layer.transform),
    });
  }

  async writeRaster(layer, overrides) {
    const raster = await this.rasterizer.rasterizeLayer(layer, overrides);
    return raster && createImageElement(raster);
  }

  async writeEditableLayer(layer) {
    const content = await writeMasks(
      await LAYER_WRITERS[layer.type].write(layer, this),
      layer,
      this,
    );
    const element = await writeClippedLayers(
      addAttributes(content, {transform: formatMatrix(layer.transform)}),
      layer,
      this,
    );
    // Effects are measured in the container and follow masks, whereas a filter precedes both.
    return addAttributes(element, {filter: writeEffects(layer, this)}, [
      'transform',
      'clip-path',
      'mask',
    ]);
  }

  /** Resolves to the elements of those `layers` that show something. */
  async writeLayers(layers) {
    const elements = [];
    for (const layer of layers.filter(({id}) =>
      this.context.scene.getBounds(id),
    )) {
      await this.yieldIfDue();
      const isRaster = this.rasterizer.needsRasterization(layer);
      const element = await (isRaster
        ? this.writeRaster(layer)
        : this.writeEditableLayer(layer));
      if (!element) continue;
      const id = this.createElementId(layer.name);
      elements.push(
        addAttributes(element, {
          id,
          // Readers take `_x` in an id as the start of an escaped character.
          'data-name': id.includes('_x')
            ? layer.name
            : omitDefault(layer.name, id),
          opacity: omitDefault(
            layer.opacity * (isRaster ? 1 : layer.fillOpacity),
            1,
          ),
          style: getBlendStyle(layer),
        }),
      );
    }
    return elements;
  }
}
