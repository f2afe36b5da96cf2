import {getStyleChain} from '../../document';
import {CorruptFileError} from '../../runtime';

/**
 * What the IDML and INDD readers both produce, and convert/ turns into a document. Lengths are
 * points. Ids are those of the file, and a reference to nothing is null.
 * @typedef {object} Publication
 * @property {{hasFacingPages: boolean, bleed: number, unit: string, isForPrint: boolean, firstFootnoteNumber: number, baselineGrid: {start: number, spacing: number, startsAtMargin: boolean}}} setup
 * @property {{id, name: string, isVisible: boolean, isLocked: boolean, isPrintable: boolean}[]} layers Bottom to top.
 * @property {Spread[]} spreads
 * @property {Spread[]} masterSpreads
 * @property {{pageId, startNumber: number | null, numberStyle: string, prefix: string, marker: string}[]} sections
 * @property {Map<*, {runs: Run[], isVertical: boolean}>} stories
 * @property {Map<*, Swatch>} swatches
 * @property {Object<'paragraph' | 'character' | 'cell' | 'table', Map<*, Style>>} styles
 * @property {{family: string, styleName: string, postscriptName: string}[]} fonts
 * @property {Set<string>} messages For the import report.
 *
 * The values that an object sets itself, by the names in attributes.js.
 * @typedef {Object<string, *>} Attributes
 * @typedef {{name: string, basedOnId, attributes: Attributes}} Style
 *
 * Components are from 0 to 1, except those of Lab. A mixed ink has `inks` of `{name, coverage}`.
 * @typedef {{kind: 'none'}
 *   | {kind: 'color', name: string, isListed: boolean, isSpot: boolean, space: 'cmyk' | 'rgb' | 'lab', components: number[]}
 *   | {kind: 'mixedInk', name: string, inks: object[]}
 *   | {kind: 'tint', baseId, percent: number}
 *   | {kind: 'gradient', isRadial: boolean, stops: Stop[]}} Swatch
 *
 * `midpoint` is a ratio of the distance from the previous stop.
 * @typedef {{offset: number, midpoint: number, colorId?, opacity?: number}} Stop
 *
 * @typedef {{id, name: string, showsMasterItems: boolean, pages: Page[], items: Item[], guides: Guide[]}} Spread
 * @typedef {{axis: 'x' | 'y', position: number, pageId}} Guide In spread coordinates. Without `pageId`, it crosses the spread.
 * @typedef {{id, bounds: Bounds, transform: Matrix, margins?: object, columnCount?: number, columnGutter?: number, masterId, masterTransform: Matrix, overriddenIds: Array}} Page Absent margins and columns are those of its master.
 *
 * @typedef {object} Item
 * @property {*} id
 * @property {*} layerId
 * @property {string} name
 * @property {Matrix} transform To its parent.
 * @property {Attributes} attributes Including those of its object style.
 * @property {Subpath[] | null} subpaths Null for a group.
 * @property {Item[]} children
 * @property {{storyId, threadIndex: number} | null} textFrame
 * @property {{storyId, threadIndex: number, start: number, end: number, isFlipped: boolean} | null} textPath
 * @property {Graphic | null} graphic
 *
 * A placed file. The two functions resolve to bytes, and are null if the document holds none.
 * @typedef {{transform: Matrix, bounds: Bounds, attributes: Attributes, linkName: string | null, pageIndex: number, clipSubpaths: Subpath[], readContents: Function | null, readPreview: Function | null}} Graphic
 *
 * Text with one format, in which CHARACTERS have their special meanings. A run with `inline` stands
 * for that object, and has no text.
 * @typedef {{text: string, paragraphStyleId, paragraphAttributes: Attributes, characterStyleId, attributes: Attributes, inline?: Inline}} Run
 * @typedef {{kind: 'item', item: Item} | {kind: 'table', table: Table} | {kind: 'footnote', runs: Run[]} | {kind: 'endnote'}} Inline
 * @typedef {{styleId, attributes: Attributes, headerRowCount: number, footerRowCount: number, rows: Attributes[], columnWidths: number[], cells: Cell[]}} Table
 * @typedef {{row: number, column: number, rowSpan: number, columnSpan: number, styleId, attributes: Attributes, runs: Run[], items: Item[]}} Cell
 */

/** InDesign's control characters. */
export const CHARACTERS = {
  paragraphEnd: '\r',
  noteNumber: '\x04',
  rightIndentTab: '\x08',

  pageNumber: '\x18',
  sectionMarker: '\x19',
};

/** The fields of a Run without any formatting. */
export const NO_FORMAT = {
  paragraphStyleId: null,
  paragraphAttributes: {},
  characterStyleId: null,
  attributes: {},
};

export function assertValid(condition, detail) {
  if (!condition) throw new CorruptFileError(detail);
}

/** Returns the attributes that a style sets or inherits. */
export function getStyleAttributes(styles, styleId) {
  return Object.assign(
    {},
    ...getStyleChain(styles, styleId)
      .reverse()
      .map(({attributes}) => attributes),
  );
}

/** Returns the file name in the URI of a link. */
export function parseLinkName(uri) {
  const name = uri.split(/[/\\:]/).pop();
  try {
    return decodeURIComponent(name);
  } catch {
    // Scripts write names with a literal percent sign.
    return name;
  }
}
