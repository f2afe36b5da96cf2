import {createStory} from '../../../document';
import {
  createScale,
  createTranslation,
  multiplyMatrices,
  scaleBounds,
  toRect,
} from '../../../geometry';
import {runTask} from '../../../runtime';
import {findLine, getCaretSegment, getTextColumns} from '../../../text';
import {MESSAGES} from '../messages';
import {getAnchoredPosition} from './anchor-positions';
import {addItem} from './items';
import {getItemBounds} from './outlines';
import {convertRuns, joinContents} from './paragraphs';
import {addTableGroup} from './table-layers';
import {addContentFrame, getThreads} from './text-frames';
import {
  fitFrameToSubstituteFont,
  loadTextEngine,
  measureTextHeight,
} from './text-measurement';

// `frame` is a member of the `frames` of a Thread.

const FOOTNOTE_GAP_PT = 8;

/** `changedLayers` are those that were added or changed since the previous layout. */
async function layOutFrame(conversion, {layer}, changedLayers = []) {
  const engine = await loadTextEngine(conversion);
  if (changedLayers.length > 0)
    engine.refreshLayers(changedLayers.map(({id}) => id));
  return runTask(engine.layOutFrame(layer.id), conversion.request.signal);
}

/** Puts a layer directly above the frame that it was anchored in, and reports it. */
function attachToFrame(conversion, layer, frame, {message, isOverset = false}) {
  // Later layers have a higher order, so this fraction keeps them in sequence below the next sibling.
  layer.order = frame.layer.order + layer.order / (layer.order + 1);
  layer.visible &&= frame.layer.visible && !isOverset;
  conversion.addReportEntry(
    isOverset ? MESSAGES.oversetObject : message,
    layer.id,
  );
}

/** Returns the line of an anchor. One that is overset gets a line at the bottom of the frame. */
function getAnchorLine(layout, {layer}, anchor) {
  const [span] = getTextColumns(layer.params);
  return (
    findLine(layout, anchor) ?? {
      isOverset: true,
      span,
      x: span.minX,
      baseline: layer.params.height,
      ascent: 0,
    }
  );
}

async function addAnchoredItem(conversion, frame, layout, anchor) {
  const line = getAnchorLine(layout, frame, anchor);
  const bounds = scaleBounds(getItemBounds(anchor.item), conversion.scale);
  const {x, y} = getAnchoredPosition(conversion, anchor.item.attributes, {
    frame: frame.layer,
    line,
    x: getCaretSegment(layout, anchor)?.top.x ?? line.x,
    size: toRect(bounds),
  });
  const layer = await addItem(conversion, anchor.item, {
    ...frame.scope,
    matrix: multiplyMatrices(
      frame.layer.transform,
      createTranslation(x - bounds.minX, y - bounds.minY),
      createScale(conversion.scale),
    ),
  });
  if (!layer) return null;
  // A placeholder already keeps the text away from an object in the line.
  if (anchor.item.attributes.AnchoredPosition !== 'Anchored')
    delete layer.textWrap;
  attachToFrame(conversion, layer, frame, {
    message: MESSAGES.anchoredObject,
    isOverset: line.isOverset,
  });
  return layer;
}

/** Adds one group for the bands of a table that are in the same column. */
async function addTables(conversion, frame, layout, anchors) {
  const parts = [];
  anchors.forEach((anchor) => {
    const line = getAnchorLine(layout, frame, anchor);
    const previous = parts[parts.length - 1];
    // Rows that no longer fit stay with the rest of their table.
    if (
      previous?.table === anchor.table &&
      (line.isOverset || previous.line.span.minX === line.span.minX)
    )
      previous.bands.push(anchor.band);
    else parts.push({table: anchor.table, bands: [anchor.band], line});
  });
  for (const {table, bands, line} of parts) {
    const transform = multiplyMatrices(
      frame.layer.transform,
      createTranslation(line.x, line.baseline - bands[0].height),
    );
    const group = await addTableGroup(
      conversion,
      {table, bands, transform},
      frame.scope,
    );
    attachToFrame(conversion, group, frame, {
      message: MESSAGES.table,
      isOverset: line.isOverset,
    });
  }
}

/**
 * Makes room at the foot of a frame for as many of the footnotes of `anchors` as leave their
 * references in it, or for all in the last frame. Resolves to the anchors that it placed.
 */
async function addFootnotes(conversion, frame, anchors, isLastFrame) {
  const {layer} = frame;
  const {width, height, insets, sizing} = layer.params;
  const textWidth = width - insets.left - insets.right;
  const gap = FOOTNOTE_GAP_PT * conversion.scale;
  const layout = await layOutFrame(conversion, frame);
  const hasFixedHeight = sizing === 'fixed';
  const getContent = (count) =>
    joinContents(anchors.slice(0, count).map(({footnote}) => footnote));
  const measureTop = async (count) =>
    height -
    insets.bottom -
    (await measureTextHeight(
      conversion,
      getContent(count).paragraphs,
      textWidth,
    ));
  const getReferenceY = (count) =>
    findLine(layout, anchors[count - 1])?.baseline ?? 0;

  let count = anchors.length;
  let top = hasFixedHeight ? await measureTop(count) : layout.box.maxY + gap;
  while (!isLastFrame && count > 1 && top - gap < getReferenceY(count)) {
    count -= 1;
    top = await measureTop(count);
  }
  // The notes extend below the frame if they would otherwise push out their reference or the end of the story.
  const lastKeptY = isLastFrame
    ? layout.lines.reduce((y, {baseline}) => Math.max(y, baseline), 0)
    : getReferenceY(count);
  top = Math.max(top, lastKeptY + gap);
  if (hasFixedHeight)
    layer.params.insets = {
      ...insets,
      bottom: Math.max(insets.bottom, height - top + gap),
    };

  const fields = {
    name: 'Footnotes',
    sizing: 'autoHeight',
    width: textWidth,
    ignoresWrap: true,
    transform: multiplyMatrices(
      layer.transform,
      createTranslation(insets.left, top),
    ),
  };
  const notesLayer = addContentFrame(
    conversion,
    getContent(count),
    fields,
    frame.scope,
  );
  attachToFrame(conversion, notesLayer, frame, {message: MESSAGES.footnote});
  return anchors.slice(0, count);
}

/** Lays out the frames of a story in order, and adds the layers for the anchors in each. */
async function placeAnchors(conversion, frames, anchors, onFramePlaced) {
  const pendingAnchors = new Set(anchors);
  let deferredFootnotes = [];
  for (const frame of frames) {
    if (pendingAnchors.size + deferredFootnotes.length === 0) return;
    await conversion.yieldIfDue();
    const isLastFrame = frame === frames[frames.length - 1];
    let layout = await layOutFrame(
      conversion,
      frame,
      frame === frames[0] ? [frame.layer] : [],
    );
    const takeAnchors = (isOfKind) => {
      const paragraphIds = new Set(
        layout.lines.map(({paragraphId}) => paragraphId),
      );
      const isInFrame = (anchor) =>
        paragraphIds.has(anchor.paragraphId) && findLine(layout, anchor);
      const taken = [...pendingAnchors].filter(
        (anchor) => isOfKind(anchor) && (isLastFrame || isInFrame(anchor)),
      );
      taken.forEach((anchor) => pendingAnchors.delete(anchor));
      return taken;
    };

    // Objects with text wrap, and then footnotes, move the lines that the other anchors are in.
    for (const anchor of takeAnchors(
      ({item}) => item?.attributes.AnchoredPosition === 'Anchored',
    )) {
      const layer = await addAnchoredItem(conversion, frame, layout, anchor);
      const wrappedLayout =
        layer?.textWrap &&
        (await layOutFrame(conversion, frame, [
          layer,
          ...frames.map((member) => member.layer),
        ]));
      if (wrappedLayout && findLine(wrappedLayout, anchor))
        layout = wrappedLayout;
    }
    const footnotes = [
      ...deferredFootnotes,
      ...takeAnchors(({footnote}) => footnote),
    ];
    if (footnotes.length > 0)
      deferredFootnotes = footnotes.slice(
        (await addFootnotes(conversion, frame, footnotes, isLastFrame)).length,
      );
    layout = await layOutFrame(
      conversion,
      frame,
      footnotes.length > 0 ? [frame.layer] : [],
    );

    for (const anchor of takeAnchors(({item}) => item))
      await addAnchoredItem(conversion, frame, layout, anchor);
    await addTables(
      conversion,
      frame,
      layout,
      takeAnchors(({table}) => table),
    );
    onFramePlaced();
  }
}

function convertThreadText(conversion, {content, runs, frames, isCopy}) {
  if (content) return content;
  const [{layer, threadIndex}] = frames;
  const [column] = getTextColumns(layer.params);
  // The copy of a later frame of a thread would repeat the start of the story.
  return convertRuns(conversion, isCopy && threadIndex > 0 ? [] : runs, {
    pageId: layer.pageId,
    columnWidth: column.maxX - column.minX,
    noteCounts: {
      footnote: conversion.publication.setup.firstFootnoteNumber - 1,
      endnote: 0,
    },
  });
}

/** Gives each Thread its text, and adds the tables, objects and footnotes in it. */
export async function fillStories(conversion, onProgress) {
  const threads = getThreads(conversion);
  const frameCount = [...threads.values()].reduce(
    (sum, {frames}) => sum + frames.length,
    0,
  );
  let placedCount = 0;
  function reportFramePlaced() {
    placedCount += 1;
    onProgress(Math.min(1, placedCount / frameCount));
  }
  for (const thread of threads.values()) {
    thread.frames.sort(
      (first, second) => first.threadIndex - second.threadIndex,
    );
    const frames = [...thread.frames];
    // A frame that grows with its text would leave none for the frames after it.
    frames
      .slice(0, -1)
      .forEach(({layer}) => Object.assign(layer.params, {sizing: 'fixed'}));
    const {paragraphs, anchors} = await convertThreadText(conversion, thread);
    Object.assign(thread.story, {
      frameIds: frames.map(({layer}) => layer.id),
      paragraphs: createStory({paragraphs}).paragraphs,
    });
    if (thread.runs && frames.length === 1)
      await fitFrameToSubstituteFont(conversion, frames[0].layer, paragraphs);
    await placeAnchors(conversion, frames, anchors, reportFramePlaced);
  }
  onProgress(1);
}
