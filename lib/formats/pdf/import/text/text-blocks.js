import {intersectBounds, uniteBounds} from '../../../../geometry';
import {areArraysEqual} from '../../../../runtime';
import {isClipRedundant} from '../content/graphics-state';

/**
 * A fragment in the coordinates of its block, where x runs along the first baseline and y down.
 * @typedef {{fragment: TextFragment, matrix: Matrix, size: number, start: number, end: number, baseline: number}} PlacedFragment
 * @typedef {{parts: PlacedFragment[], size: number, start: number, end: number, baseline: number}} TextLine
 * @typedef {{cosine: number, sine: number, lines: TextLine[], isCurved: boolean, isInvisible: boolean}} TextBlock
 */

// In multiples of the font size.
const MAX_BASELINE_SHIFT = 0.55;
const MAX_WORD_GAP = 2.5;
const MAX_OVERLAP = 0.9;
const MAX_LEADING = 2.6;
const MAX_CURVE_GAP = 0.7;
const MAX_LINE_SIZE_RATIO = 1.3;
const MAX_SLOPE = 0.005;
const MAX_SKIPPED_ITEM_COUNT = 16;

function placeFragment({cosine, sine}, fragment) {
  const {matrix: m, offsets, glyphs} = fragment;
  const matrix = [
    cosine * m[0] + sine * m[1],
    cosine * m[1] - sine * m[0],
    cosine * m[2] + sine * m[3],
    cosine * m[3] - sine * m[2],
    cosine * m[4] + sine * m[5],
    cosine * m[5] - sine * m[4],
  ];
  const endOffset =
    offsets[offsets.length - 1] + glyphs[glyphs.length - 1].width;
  return {
    fragment,
    matrix,
    size: Math.abs(m[0] * m[3] - m[1] * m[2]) / Math.hypot(m[0], m[1]),
    start: matrix[4] + matrix[0] * offsets[0],
    end: matrix[4] + matrix[0] * endOffset,
    baseline: matrix[5] + matrix[1] * offsets[0],
    endBaseline: matrix[5] + matrix[1] * endOffset,
  };
}

function createLine(part) {
  const {size, start, end, baseline} = part;
  return {parts: [part], size, start, end, baseline};
}

function createBlock(fragment) {
  const [a, b] = fragment.matrix;
  const direction = {cosine: a / Math.hypot(a, b), sine: b / Math.hypot(a, b)};
  return {
    ...direction,
    lines: [createLine(placeFragment(direction, fragment))],
    isCurved: false,
    isInvisible: fragment.isInvisible,
  };
}

function appendToLine(line, part) {
  line.parts.push(part);
  line.start = Math.min(line.start, part.start);
  line.end = Math.max(line.end, part.end);
  // The largest text is on the baseline, and the rest can be raised or lowered.
  if (part.size > line.size) {
    line.size = part.size;
    line.baseline = part.baseline;
  }
}

/** Adds `fragment` to the last line of `block` or as its next line, and returns whether it belongs there. */
function extendBlock(block, fragment) {
  const part = placeFragment(block, fragment);
  const line = block.lines[block.lines.length - 1];
  const size = Math.max(line.size, part.size);
  const isParallel = Math.abs(part.matrix[1]) < MAX_SLOPE * part.matrix[0];
  if (block.isCurved || !isParallel) {
    const previous = line.parts[line.parts.length - 1];
    const followsCurve =
      block.lines.length === 1 &&
      Math.hypot(
        part.start - previous.end,
        part.baseline - previous.endBaseline,
      ) <
        MAX_CURVE_GAP * size;
    if (followsCurve) {
      block.isCurved = true;
      line.parts.push(part);
    }
    return followsCurve;
  }
  const leading = (part.baseline - line.baseline) / size;
  if (Math.abs(leading) < MAX_BASELINE_SHIFT) {
    // Right-to-left text can be painted from either end.
    const gap = Math.max(part.start - line.end, line.start - part.end) / size;
    const isDropCap =
      line.size > 2 * part.size && part.fragment.glyphs.length > 3;
    const continuesLine =
      gap > -MAX_OVERLAP && gap < MAX_WORD_GAP && !isDropCap;
    if (continuesLine) appendToLine(line, part);
    return continuesLine;
  }
  const startsLine =
    leading > 0 &&
    leading < MAX_LEADING &&
    size < MAX_LINE_SIZE_RATIO * Math.min(line.size, part.size) &&
    part.start < Math.max(line.end, block.lines[0].end) &&
    part.end > line.start - 2 * MAX_WORD_GAP * size;
  if (startsLine) block.lines.push(createLine(part));
  return startsLine;
}

/** Word processors put each piece of text in a clip of its own, which cuts nothing. */
function getEffectiveClip({clip, bounds}) {
  let effectiveClip = clip;
  while (effectiveClip && isClipRedundant(effectiveClip, bounds))
    effectiveClip = effectiveClip.parent;
  return effectiveClip;
}

function canShareLayer(blockItem, item) {
  return (
    blockItem.blendMode === item.blendMode &&
    blockItem.softMask === item.softMask &&
    blockItem.block.isInvisible === item.fragment.isInvisible &&
    (blockItem.groups === item.groups ||
      areArraysEqual(blockItem.groups, item.groups)) &&
    (blockItem.clip === item.clip ||
      getEffectiveClip(blockItem) === getEffectiveClip(item))
  );
}

function overlapsAny(items, {bounds}) {
  return items.some((item) => intersectBounds(item.bounds, bounds));
}

/**
 * Replaces the text fragments among DisplayItems by items with a `block`. A block continues past
 * other objects, such as underlines and highlights, if it can lie wholly below or above them.
 */
export function joinTextItems(items) {
  const joinedItems = [];
  let blockItem = null;
  let memberItems = [];
  let skippedItems = [];
  function joinBlock(item) {
    if (!blockItem || !canShareLayer(blockItem, item)) return false;
    const mustRise = skippedItems.length > 0 && overlapsAny(skippedItems, item);
    if (
      mustRise &&
      skippedItems.some((skippedItem) => overlapsAny(memberItems, skippedItem))
    )
      return false;
    if (!extendBlock(blockItem.block, item.fragment)) return false;
    if (mustRise)
      joinedItems.splice(
        -skippedItems.length - 1,
        Infinity,
        ...skippedItems.splice(0),
        blockItem,
      );
    if (blockItem.clip !== item.clip) blockItem.clip = getEffectiveClip(item);
    blockItem.bounds = uniteBounds(blockItem.bounds, item.bounds);
    memberItems.push(item);
    return true;
  }
  items.forEach((item) => {
    if (!item.fragment) {
      joinedItems.push(item);
      if (blockItem && skippedItems.push(item) > MAX_SKIPPED_ITEM_COUNT)
        blockItem = null;
    } else if (
      !joinBlock(item) &&
      item.fragment.glyphs.some(({text}) => text !== ' ')
    ) {
      blockItem = {...item, block: createBlock(item.fragment)};
      memberItems = [item];
      skippedItems = [];
      joinedItems.push(blockItem);
    }
  });
  return joinedItems;
}
