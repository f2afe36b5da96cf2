import {listOutsideEffects} from '../../../render';
import {formatColor, isBlackInk} from './pdf-colors';
import {formatRectangle, wrapInState} from './syntax';
import {writeCoverageMask} from './write-raster';

function isBehindLayer({type, position}) {
  return type !== 'outline' || position === 'outside';
}

/** Returns the enabled effects that lie entirely behind a layer, in their stacking order. */
function listBackgroundEffects(layer) {
  return listOutsideEffects(layer).filter(isBehindLayer);
}

/** Returns the enabled effects that change the layer itself, and so need it rasterized. */
export function listContentEffects(layer) {
  const backgroundEffects = listBackgroundEffects(layer);
  return layer.effects.filter(
    (effect) => effect.isEnabled && !backgroundEffects.includes(effect),
  );
}

/**
 * Resolves to the shadows, glows and outlines behind an item, in its container. Each is its exact
 * color through a mask, so the layer itself can stay vector.
 */
export async function writeBackgroundEffects(item, bounds, exporter) {
  const {layer} = item;
  const {writer, colors} = exporter;
  const blurs = layer.effects.filter(({type}) => type === 'blur');
  // The compositor cuts a translucent layer out of the effects behind it.
  const isOpaque =
    layer.opacity * layer.fillOpacity === 1 &&
    ['normal', 'passThrough'].includes(layer.blendMode);
  let content = '';
  for (const effect of listBackgroundEffects(layer)) {
    const overrides = {
      effects: [...blurs, {...effect, blendMode: 'normal', opacity: 1}],
      fillOpacity: isOpaque ? 1 : 0,
      showsOnlyOutsideEffects: true,
    };
    const mask = await writeCoverageMask(
      item,
      {key: effect.id, overrides},
      exporter,
    );
    if (!mask) continue;
    const color = colors.convertSolidColor(effect.color);
    // Black ink would replace the inks below it and look gray, whereas on screen black only darkens.
    const blendMode =
      isBlackInk(color) && effect.blendMode === 'normal'
        ? 'multiply'
        : effect.blendMode;
    content += wrapInState(
      exporter.formatBlending(blendMode, layer.opacity * effect.opacity),
      writer.wrapInGroup(
        `${mask}${formatColor(color)}${formatRectangle(bounds)}f\n`,
        bounds,
      ),
    );
  }
  return content;
}
