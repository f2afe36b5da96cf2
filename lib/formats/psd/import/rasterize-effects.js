import {createEffect} from '../../../document';
import {
  clampNumber,
  expandBounds,
  intersectBounds,
  invertMatrix,
  roundBoundsOut,
} from '../../../geometry';
import {TileMode, createImageShader} from '../../../render';
import {getNodeBounds} from '../../common/layer-nodes';
import {renderNode} from '../../common/rasterize-node';
import {readBlendMode} from '../records';
import {RASTER_EFFECTS, applyCoverage} from './effect-shaders';
import {MESSAGES} from './messages';
import {hasLiveEffect, listLayerStyles, readStyleSize} from './read-effects';
import {createPixelFrame, runWithPainter, storeShader} from './shader-images';

/** Returns the `renderShape` of an EffectSource. */
function createShapeRenderer(painter, node, bounds) {
  const {context, scope} = painter;
  const frame = createPixelFrame(bounds);
  return function* renderShape({sigma = 0, outline} = {}) {
    const layer = {
      ...node.layer,
      visible: true,
      opacity: 1,
      fillOpacity: outline ? 0 : 1,
      blendMode: 'normal',
      effects: [
        outline
          ? createEffect('outline', outline)
          : createEffect('blur', {sigmaX: sigma, sigmaY: sigma}),
      ],
    };
    const image = scope.add(
      yield* renderNode(painter, {...node, layer}, frame),
    );
    return scope.add(
      createImageShader(context.Skia, image, {
        matrix: invertMatrix(frame.matrix),
        tileMode: TileMode.Decal,
      }),
    );
  };
}

/** A task that returns the LayerNodes of one LayerStyle of `node`. */
function* rasterizeStyle(painter, style, {record, node}) {
  const {layer} = node;
  const {label, createParts, isOverlay} = RASTER_EFFECTS[style.key];
  const frame = getNodeBounds(node);
  const margin =
    2 +
    readStyleSize(style.size) +
    readStyleSize(style.soften) +
    (layer.params.stroke?.width ?? 0);
  const bounds =
    frame &&
    intersectBounds(
      ...[frame, painter.pageBounds].map((box) =>
        roundBoundsOut(expandBounds(box, margin)),
      ),
    );
  if (!bounds) return [];
  const renderShape = createShapeRenderer(painter, node, bounds);
  // A clipped layer is drawn below the live effects of its base, which is where an overlay belongs.
  const clipsToLayer =
    Boolean(isOverlay) &&
    !layer.isClipped &&
    layer.fillOpacity === 1 &&
    layer.blendMode === 'normal';
  const shape = clipsToLayer ? null : yield* renderShape();
  const nodes = [];
  for (const part of yield* createParts(painter, style, {
    record,
    frame,
    renderShape,
  })) {
    const {
      region,
      blendMode = style.blendMode,
      opacity = style.opacity ?? 1,
    } = part;
    const shader =
      shape && region
        ? applyCoverage(painter, part.shader, {
            shape,
            isInverted: region === 'outside',
          })
        : part.shader;
    const effectNode = yield* storeShader(painter, shader, bounds);
    Object.assign(effectNode.layer, {
      name: `${layer.name}: ${part.label ?? label}`,
      visible: layer.visible || clipsToLayer,
      isClipped: layer.isClipped || clipsToLayer,
      blendMode: readBlendMode(blendMode),
      opacity: clampNumber(opacity, 0, 1) * (clipsToLayer ? 1 : layer.opacity),
    });
    painter.addReportEntry(
      MESSAGES.rasterizedEffect(label.toLowerCase()),
      effectNode.layer.id,
    );
    nodes.push(effectNode);
  }
  return nodes;
}

/** Resolves to a pixel LayerNode for each effect of a layer that Deckle lacks, bottom to top. */
export async function rasterizeEffects(conversion, record, node) {
  const nodes = [];
  for (const style of listLayerStyles(record)) {
    if (style.enabled && !hasLiveEffect(style))
      nodes.push(
        ...(await runWithPainter(conversion, (painter) =>
          rasterizeStyle(painter, style, {record, node}),
        )),
      );
  }
  return nodes;
}
