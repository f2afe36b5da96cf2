import {LINE_BREAK, normalizeStoryText} from '../../document';
import {
  CorruptFileError,
  UserError,
  createTimeSlicer,
  formatByteSize,
} from '../../runtime';
import {
  decodeXml,
  findChild,
  findChildren,
  getTextContent,
  parseXml,
} from '../common/xml';

// Element names are those of WordprocessingML, in ECMA-376 part 1, section 17.

const MAX_PART_BYTE_SIZE = 64 * 1024 ** 2;
const BODY_OUTLINE_LEVEL = 9;
const OFF_VALUES = ['0', 'false', 'off', 'none'];
const ALIGNMENTS = new Map([
  ['center', 'center'],
  ['right', 'right'],
  ['end', 'right'],
  ['both', 'justify'],
]);
const RUN_CHARACTERS = new Map([
  ['tab', '\t'],
  ['br', LINE_BREAK],
  ['cr', LINE_BREAK],
  ['noBreakHyphen', '\u2011'],
  ['softHyphen', '\u00ad'],
]);
const PICTURE_NOTE = 'Pictures and text boxes were left out.';
const FOOTNOTE_NOTE = 'Footnotes and endnotes were left out.';
const NOTES = new Map([
  ['drawing', PICTURE_NOTE],
  ['pict', PICTURE_NOTE],
  ['object', PICTURE_NOTE],
  ['AlternateContent', PICTURE_NOTE],
  ['footnoteReference', FOOTNOTE_NOTE],
  ['endnoteReference', FOOTNOTE_NOTE],
  ['oMath', 'Equations were left out.'],
  ['tbl', 'Table cells became paragraphs.'],
]);
const DELETED_CONTENT_NAMES = ['del', 'moveFrom'];

function getAttribute(element, name) {
  return element?.attributes[`${element.prefix}:${name}`];
}

function getChildValue(element, name) {
  return getAttribute(findChild(element, name), 'val');
}

function indexChildren(element, name, idName) {
  return new Map(
    findChildren(element, name).map((child) => [
      getAttribute(child, idName),
      child,
    ]),
  );
}

/** Returns the first element called `name` in `propertyLists`, which are in order of precedence. */
function findProperty(propertyLists, name) {
  return propertyLists.map((list) => findChild(list, name)).find(Boolean);
}

function isPropertyOn(propertyLists, name) {
  const property = findProperty(propertyLists, name);
  return (
    Boolean(property) && !OFF_VALUES.includes(getAttribute(property, 'val'))
  );
}

function readRunFormat(propertyLists) {
  const position = getAttribute(
    findProperty(propertyLists, 'vertAlign'),
    'val',
  );
  return {
    ...(isPropertyOn(propertyLists, 'b') && {fontWeight: 700}),
    ...(isPropertyOn(propertyLists, 'i') && {isItalic: true}),
    ...(isPropertyOn(propertyLists, 'u') && {isUnderlined: true}),
    ...(isPropertyOn(propertyLists, 'strike') && {isStruckThrough: true}),
    ...(isPropertyOn(propertyLists, 'smallCaps') && {capitals: 'small'}),
    ...(isPropertyOn(propertyLists, 'caps') && {capitals: 'all'}),
    ...(['superscript', 'subscript'].includes(position) && {position}),
  };
}

class DocxReader {
  constructor({styles, numbering}) {
    this.styles = indexChildren(styles, 'style', 'styleId');
    this.lists = indexChildren(numbering, 'num', 'numId');
    this.listDefinitions = indexChildren(
      numbering,
      'abstractNum',
      'abstractNumId',
    );
    this.notes = new Set();
    this.followsPageBreak = false;
  }

  noteOmission({name}) {
    if (NOTES.has(name)) this.notes.add(NOTES.get(name));
  }

  /** Returns the outermost descendants called `name`, through tables, links and tracked insertions. */
  findContent(element, name) {
    return element.children.flatMap((child) => {
      this.noteOmission(child);
      if (child.name === name) return [child];
      return DELETED_CONTENT_NAMES.includes(child.name)
        ? []
        : this.findContent(child, name);
    });
  }

  /** Returns a style followed by those that it is based on. */
  getStyleChain(styleId) {
    const chain = [];
    let style = this.styles.get(styleId);
    while (style && !chain.includes(style)) {
      chain.push(style);
      style = this.styles.get(getChildValue(style, 'basedOn'));
    }
    return chain;
  }

  readListType(numberingProperties) {
    const list = this.lists.get(getChildValue(numberingProperties, 'numId'));
    const definition = this.listDefinitions.get(
      getChildValue(list, 'abstractNumId'),
    );
    const level = indexChildren(definition, 'lvl', 'ilvl').get(
      getChildValue(numberingProperties, 'ilvl') ?? '0',
    );
    const numberFormat = getChildValue(level, 'numFmt') ?? 'none';
    return ['none', 'bullet'].includes(numberFormat) ? numberFormat : 'number';
  }

  /** Returns the spans of a paragraph in groups, with a page break between each two. */
  readSpanGroups(paragraph, paragraphStyles) {
    const groups = [[]];
    this.findContent(paragraph, 'r').forEach((run) => {
      const styles = this.getStyleChain(
        getChildValue(findChild(run, 'rPr'), 'rStyle'),
      );
      const propertyLists = [run, ...styles, ...paragraphStyles].map((owner) =>
        findChild(owner, 'rPr'),
      );
      if (isPropertyOn(propertyLists, 'vanish')) return;
      const format = readRunFormat(propertyLists);
      run.children.forEach((child) => {
        this.noteOmission(child);
        const text =
          child.name === 't'
            ? normalizeStoryText(getTextContent(child)).replace(/\n/g, ' ')
            : RUN_CHARACTERS.get(child.name);
        if (child.name === 'br' && getAttribute(child, 'type') === 'page')
          groups.push([]);
        else if (text) groups.at(-1).push({text, format});
      });
    });
    return groups;
  }

  /** Returns the PlacedParagraphs of a `p` element, which a page break divides. */
  readParagraphs(element) {
    const styles = this.getStyleChain(
      getChildValue(findChild(element, 'pPr'), 'pStyle'),
    );
    const propertyLists = [element, ...styles].map((owner) =>
      findChild(owner, 'pPr'),
    );
    const headingLevel = readHeadingLevel(styles, propertyLists);
    const alignment = ALIGNMENTS.get(
      getAttribute(findProperty(propertyLists, 'jc'), 'val'),
    );
    const listType = headingLevel
      ? 'none'
      : this.readListType(findProperty(propertyLists, 'numPr'));
    const format = {
      ...(alignment && {alignment}),
      ...(listType !== 'none' && {listType}),
    };
    // A heading takes its look from the heading style of the document that it is placed in.
    const groups = this.readSpanGroups(element, headingLevel ? [] : styles);
    this.followsPageBreak ||= isPropertyOn(propertyLists, 'pageBreakBefore');
    return groups.flatMap((spans, index) => {
      this.followsPageBreak ||= index > 0;
      if (groups.length > 1 && spans.length === 0) return [];
      const startsPage = this.followsPageBreak;
      this.followsPageBreak = false;
      return [
        {
          spans,
          headingLevel,
          format: startsPage ? {...format, startsIn: 'frame'} : format,
        },
      ];
    });
  }
}

/** Built-in styles have English names in every language of Word. */
function readHeadingLevel(styles, propertyLists) {
  const name = getChildValue(styles[0], 'name')?.toLowerCase() ?? '';
  if (name === 'title') return 1;
  if (/^heading [1-9]$/.test(name)) return Number(name.at(-1));
  const outlineLevel = Number.parseInt(
    getAttribute(findProperty(propertyLists, 'outlineLvl'), 'val'),
    10,
  );
  return outlineLevel >= 0 && outlineLevel < BODY_OUTLINE_LEVEL
    ? outlineLevel + 1
    : 0;
}

/** Resolves to `{paragraphs, notes}` for the main text of a Word document. */
export async function readDocx(archive, signal) {
  async function readPart(path) {
    if (!archive.entries.has(path)) return undefined;
    const {byteSize} = archive.entries.get(path);
    if (byteSize > MAX_PART_BYTE_SIZE) {
      throw new UserError(
        `This file holds ${formatByteSize(byteSize)} of text and formatting. The limit is ${formatByteSize(MAX_PART_BYTE_SIZE)}.`,
      );
    }
    return parseXml(decodeXml(await archive.readEntry(path)), {signal});
  }

  const mainPath = findChildren(await readPart('_rels/.rels'), 'Relationship')
    .find(({attributes}) => attributes.Type?.endsWith('/officeDocument'))
    ?.attributes.Target?.replace(/^\//, '');
  const body = findChild(await readPart(mainPath), 'body');
  if (!body)
    throw new CorruptFileError(
      `main part ${mainPath} has no WordprocessingML body`,
    );
  const reader = new DocxReader({
    styles: await readPart('word/styles.xml'),
    numbering: await readPart('word/numbering.xml'),
  });
  const yieldIfDue = createTimeSlicer(signal);
  const paragraphs = [];
  for (const element of reader.findContent(body, 'p')) {
    paragraphs.push(...reader.readParagraphs(element));
    await yieldIfDue();
  }
  return {paragraphs, notes: [...reader.notes]};
}
