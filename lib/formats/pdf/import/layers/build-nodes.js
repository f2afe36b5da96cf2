import {
  createContainerLayer,
  createImageFrameLayer,
  createPathLayer,
  isImageFrame,
} from '../../../../document';
import {expandBounds, uniteBounds} from '../../../../geometry';
import {
  CLIP_PAINT,
  attachMask,
  createGroupNode,
  createLayerNode,
} from '../../../common/layer-nodes';
import {isClipRedundant} from '../content/graphics-state';
import {REPORT_MESSAGES} from '../messages';
import {joinTextItems} from '../text/text-blocks';
import {createTextNode} from '../text/text-node';

// The bounds of an item omit miters and tall glyphs.
const MASK_MARGIN_PX = 100;

/** Splits `items` into `{key, items}` for each run with the same `getKey(item)`. */
function splitIntoRuns(items, getKey, isSameKey = Object.is) {
  const runs = [];
  items.forEach((item) => {
    const key = getKey(item);
    const run = runs[runs.length - 1];
    if (run && isSameKey(run.key, key)) run.items.push(item);
    else runs.push({key, items: [item]});
  });
  return runs;
}

function getItemsBounds(items) {
  return items.reduce((union, {bounds}) => uniteBounds(union, bounds), null);
}

/** Returns one node for `nodes` that can serve as a mask. On a mask layer, visibility and opacity would switch and fade the mask itself. */
export function createMaskContent(nodes, name) {
  const [first] = nodes;
  const node =
    nodes.length === 1 &&
    first.layer.visible &&
    first.layer.opacity === 1 &&
    !first.mask
      ? first
      : createGroupNode(nodes);
  node.layer.name = name;
  return node;
}

function wrapNodes(nodes, name) {
  return nodes.length === 1 ? nodes[0] : createGroupNode(nodes, {name});
}

function* applyClip(importer, nodes, {subpaths, fillRule, textItems, bounds}) {
  const node = wrapNodes(nodes, 'Clip group');
  if (textItems)
    return attachMask(
      node,
      createMaskContent(yield* buildNodes(importer, textItems), 'Clip'),
    );
  const {id, type, name, opacity, blendMode, params, transform} = node.layer;
  if (type === 'image' && !isImageFrame(node.layer) && !node.mask)
    return createLayerNode(
      createImageFrameLayer({
        id,
        name,
        opacity,
        blendMode,
        subpaths,
        fillRule,
        assetId: params.assetId,
        contentTransform: transform,
      }),
      {bounds},
    );
  return attachMask(
    node,
    createLayerNode(
      createPathLayer({name: 'Clip', subpaths, fillRule, fill: CLIP_PAINT}),
    ),
  );
}

function getClipAtDepth({clip}, depth) {
  let ancestor = clip;
  while (ancestor?.depth > depth) ancestor = ancestor.parent;
  return ancestor?.depth === depth ? ancestor : null;
}

/** Many programs set the same clip again for each object. */
function isSameClip(first, second) {
  if (first === second) return true;
  if (
    !first?.subpaths ||
    !second?.subpaths ||
    first.fillRule !== second.fillRule
  )
    return false;
  if (
    !Object.keys(first.bounds).every(
      (key) => first.bounds[key] === second.bounds[key],
    )
  )
    return false;
  return (
    (first.isRectangle && second.isRectangle) ||
    JSON.stringify(first.subpaths) === JSON.stringify(second.subpaths)
  );
}

function* nestClips(importer, items, depth) {
  const nodeLists = [];
  for (const run of splitIntoRuns(
    items,
    (item) => getClipAtDepth(item, depth),
    isSameClip,
  )) {
    const nodes = run.key
      ? yield* nestClips(importer, run.items, depth + 1)
      : run.items.map(({node}) => node);
    const needsClip =
      run.key && !isClipRedundant(run.key, getItemsBounds(run.items));
    nodeLists.push(
      needsClip ? yield* applyClip(importer, nodes, run.key) : nodes,
    );
    yield;
  }
  return nodeLists.flat();
}

function* nestSoftMasks(importer, items) {
  const nodeLists = [];
  for (const run of splitIntoRuns(items, ({softMask}) => softMask)) {
    const nodes = yield* nestClips(importer, run.items, 1);
    const mask =
      run.key &&
      (yield* importer.recoverFromDamage(
        run.key.readMask(
          expandBounds(getItemsBounds(run.items), MASK_MARGIN_PX),
        ),
        REPORT_MESSAGES.damagedContent,
      ));
    nodeLists.push(
      mask ? attachMask(wrapNodes(nodes, 'Masked group'), mask.node) : nodes,
    );
    if (mask) Object.assign(mask.node.layer.maskSettings, mask.settings);
  }
  return nodeLists.flat();
}

function* nestContentGroups(importer, items, depth) {
  const nodeLists = [];
  for (const run of splitIntoRuns(items, ({groups}) => groups[depth])) {
    nodeLists.push(
      run.key
        ? createLayerNode(createContainerLayer(run.key), {
            children: yield* nestContentGroups(importer, run.items, depth + 1),
          })
        : yield* nestSoftMasks(importer, run.items),
    );
  }
  return nodeLists.flat();
}

/** A task that returns the layer tree of DisplayItems. From the outside in, it nests named groups, soft masks and clips. */
export function* buildNodes(importer, items) {
  const joinedItems = joinTextItems(items);
  for (const item of joinedItems.filter(({block}) => block)) {
    item.node = createTextNode(item);
    if (item.block.isInvisible)
      importer.addReportEntry(REPORT_MESSAGES.invisibleText);
    yield;
  }
  return yield* nestContentGroups(importer, joinedItems, 0);
}
