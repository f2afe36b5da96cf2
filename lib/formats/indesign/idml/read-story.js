import {findChild, findChildren} from '../../common/xml';
import {TABLE_ATTRIBUTES, TEXT_ATTRIBUTES} from '../attributes';
import {MESSAGES} from '../messages';
import {CHARACTERS, NO_FORMAT} from '../publication';
import {isItemElement, readItem, readItems} from './read-items';
import {parseNumber, parseReference, readAttributes} from './values';

// Editorial notes and hidden conditional text are not on the page.
const SKIPPED_NAMES = [
  'Properties',
  'Note',
  'HiddenText',
  'XMLComment',
  'XMLInstruction',
];

/** XML cannot hold control characters, so IDML writes each as an instruction with its hex code. */
function readContent({content}) {
  return content
    .map((node) => {
      if (typeof node === 'string')
        return node.replace(/\u2029|\r?\n/g, CHARACTERS.paragraphEnd);
      return node.name === '?ACE'
        ? String.fromCharCode(parseInt(node.attributes.body, 16))
        : '';
    })
    .join('');
}

function readCell(source, element) {
  const {Name = '', RowSpan, ColumnSpan, AppliedCellStyle} = element.attributes;
  const [column, row] = Name.split(':');
  return {
    row: parseNumber(row),
    column: parseNumber(column),
    rowSpan: parseNumber(RowSpan, 1),
    columnSpan: parseNumber(ColumnSpan, 1),
    styleId: parseReference(AppliedCellStyle),
    attributes: readAttributes(source, element, TABLE_ATTRIBUTES),
    runs: readRuns(
      source,
      element.children.filter((child) => !isItemElement(child)),
    ),
    items: readItems(source, element),
  };
}

/** A tagged table has its cells inside XMLElement wrappers. */
function findCells(parent) {
  return parent.children.flatMap((child) => {
    if (child.name === 'XMLElement') return findCells(child);
    return child.name === 'Cell' ? [child] : [];
  });
}

function readTable(source, element) {
  const {AppliedTableStyle, HeaderRowCount, FooterRowCount} =
    element.attributes;
  return {
    styleId: parseReference(AppliedTableStyle),
    attributes: readAttributes(source, element, TABLE_ATTRIBUTES),
    headerRowCount: parseNumber(HeaderRowCount),
    footerRowCount: parseNumber(FooterRowCount),
    rows: findChildren(element, 'Row').map((row) =>
      readAttributes(source, row, TABLE_ATTRIBUTES),
    ),
    columnWidths: findChildren(element, 'Column').map(({attributes}) =>
      parseNumber(attributes.SingleColumnWidth),
    ),
    cells: findCells(element).map((cell) => readCell(source, cell)),
  };
}

// Each returns the `text` or `inline` of a run.
const RUN_READERS = new Map(
  Object.entries({
    Content: (source, element) => ({text: readContent(element)}),
    Br: () => ({text: CHARACTERS.paragraphEnd}),
    TextVariableInstance(source, {attributes}) {
      source.messages.add(MESSAGES.textVariable);
      return {text: attributes.ResultText ?? ''};
    },
    Table: (source, element) => ({
      inline: {kind: 'table', table: readTable(source, element)},
    }),
    Footnote: (source, element) => ({
      inline: {kind: 'footnote', runs: readRuns(source, element.children)},
    }),
    Endnote: () => ({inline: {kind: 'endnote'}}),
  }),
);

function readAnchoredItem(source, element) {
  return {inline: {kind: 'item', item: readItem(source, element)}};
}

/** Returns the format inside `element`. Hyperlinks, XML tags and other wrappers leave it unchanged. */
function getInnerFormat(source, element, format) {
  if (element.name === 'ParagraphStyleRange') {
    return {
      ...format,
      paragraphStyleId: parseReference(
        element.attributes.AppliedParagraphStyle,
      ),
      paragraphAttributes: readAttributes(source, element, TEXT_ATTRIBUTES),
    };
  }
  if (element.name === 'CharacterStyleRange') {
    return {
      ...format,
      characterStyleId: parseReference(
        element.attributes.AppliedCharacterStyle,
      ),
      attributes: readAttributes(source, element, TEXT_ATTRIBUTES),
    };
  }
  return format;
}

function readRuns(source, elements) {
  const runs = [];
  function visitElement(element, format) {
    const {name, attributes, children} = element;
    if (SKIPPED_NAMES.includes(name) || attributes.ChangeType === 'DeletedText')
      return;
    const readRun = isItemElement(element)
      ? readAnchoredItem
      : RUN_READERS.get(name);
    if (readRun) {
      runs.push({...format, text: '', ...readRun(source, element)});
      return;
    }
    const innerFormat = getInnerFormat(source, element, format);
    const runCount = runs.length;
    children.forEach((child) => visitElement(child, innerFormat));
    // An empty paragraph has a format too.
    if (name === 'CharacterStyleRange' && runs.length === runCount)
      runs.push({...innerFormat, text: ''});
  }
  elements.forEach((element) => visitElement(element, NO_FORMAT));
  return runs;
}

export function readStory(source, element) {
  return {
    runs: readRuns(source, element.children),
    isVertical:
      findChild(element, 'StoryPreference')?.attributes.StoryOrientation ===
      'Vertical',
  };
}
