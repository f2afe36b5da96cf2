import {
  clampNumber,
  intersectBounds,
  multiplyMatrices,
  uniteBounds,
} from '../../../../geometry';
import {createGroupNode} from '../../../common/layer-nodes';
import {readFunction} from '../color/functions';
import {buildNodes, createMaskContent} from '../layers/build-nodes';
import {REPORT_MESSAGES} from '../messages';
import {Dictionary} from '../syntax/objects';
import {addPathClip, createGraphicsState} from './graphics-state';
import {createBoxSubpaths} from './paints';

/** A task that returns the items of a form. `state` is changed. */
function* interpretForm({importer, resources}, form, state) {
  state.matrix = multiplyMatrices(state.matrix, form.getMatrix('Matrix'));
  const box = form.getBounds('BBox');
  if (box) addPathClip(state, createBoxSubpaths(box, state.matrix));
  return state.clipBounds
    ? yield* importer.interpretContent([form], {
        resources: form.getDictionary('Resources') ?? resources,
        state,
      })
    : [];
}

function blendsWithBackdrop({layer, children}) {
  return layer.blendMode === 'passThrough'
    ? children.some(blendsWithBackdrop)
    : layer.blendMode !== 'normal';
}

/** A task that adds a form object as a group, or as its only layer. */
export function* paintForm(
  scope,
  form,
  state = scope.state,
  resources = scope.resources,
) {
  const {importer} = scope;
  const transparencyGroup = form.getDictionary('Group');
  // The opacity and blend mode apply to a transparency group as a whole, and otherwise to each object.
  const innerState = {
    ...state,
    clip: null,
    softMask: null,
    ...(transparencyGroup && {
      fillAlpha: 1,
      strokeAlpha: 1,
      blendMode: 'normal',
    }),
  };
  const items = yield* interpretForm({importer, resources}, form, innerState);
  const children = yield* buildNodes(importer, items);
  if (children.length === 0) return;
  const hasBlending = children.some(blendsWithBackdrop);
  const isIsolated = transparencyGroup?.get('I') === true && hasBlending;
  const needsGroup =
    children.length > 1 ||
    isIsolated ||
    (hasBlending && state.blendMode !== 'normal');
  const node = needsGroup
    ? createGroupNode(children, {
        blendMode: isIsolated ? 'normal' : 'passThrough',
      })
    : children[0];
  if (
    transparencyGroup?.get('K') === true &&
    children.length > 1 &&
    (hasBlending || children.some(({layer}) => layer.opacity < 1))
  )
    importer.addReportEntry(REPORT_MESSAGES.knockout, node.layer.id);
  const bounds = items
    .map((item) =>
      item.clip ? intersectBounds(item.bounds, item.clip.bounds) : item.bounds,
    )
    .reduce(uniteBounds, null);
  scope.addNode(
    node,
    bounds ?? state.clipBounds,
    transparencyGroup ? state.fillAlpha : 1,
    transparencyGroup ? state : {...state, blendMode: 'normal'},
  );
}

/** Returns the gray level of the backdrop color of a soft mask, which has 1, 3 or 4 components. */
function getBackdropLevel(components = [0]) {
  const colorComponents = components.slice(0, 3);
  const mean =
    colorComponents.reduce((sum, value) => sum + value) /
    colorComponents.length;
  return components.length === 4 ? (1 - mean) * (1 - components[3]) : mean;
}

/** Returns the soft mask of a graphics state, or null. Its task `readMask(bounds)` returns new `{node, settings}` for each use. */
export function createSoftMask(
  {importer, resources, state: {matrix}},
  dictionary,
) {
  const form = dictionary instanceof Dictionary && dictionary.getStream('G');
  if (!form) return null;
  return {
    *readMask(bounds) {
      const state = createGraphicsState({matrix, clipBounds: bounds});
      const node = yield* importer.runNested(
        dictionary,
        function* readContent() {
          return createMaskContent(
            yield* buildNodes(
              importer,
              yield* interpretForm({importer, resources}, form, state),
            ),
            'Mask',
          );
        },
      );
      const transfer =
        dictionary.getDictionary('TR') &&
        (yield* readFunction(importer, dictionary.get('TR')));
      const [low, high] = [0, 1].map((level) =>
        transfer ? transfer.evaluate([level])[0] : level,
      );
      // The opacity of a mask layer is its density.
      node.layer.opacity = clampNumber(1 - Math.min(low, high), 0, 1);
      const settings = {
        mode: dictionary.get('S') === 'Alpha' ? 'alpha' : 'luminance',
        background: getBackdropLevel(dictionary.getNumbers('BC')),
        isInverted: low > high,
      };
      return {node, settings};
    },
  };
}
