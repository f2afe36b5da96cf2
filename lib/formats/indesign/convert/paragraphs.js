import {
  OBJECT_PLACEHOLDER,
  PAGE_NUMBER_FIELD,
  createParagraph,
  isLeftOfSpine,
  normalizeStoryText,
} from '../../../document';
import {toRect} from '../../../geometry';
import {MESSAGES} from '../messages';
import {CHARACTERS} from '../publication';
import {getItemBounds} from './outlines';
import {createSectionMarkers} from './pages';
import {measureTable} from './table-layout';
import {getTextFormats} from './text-formats';

/**
 * An object at a TextPosition, which is placed once the text is laid out: an anchored `item`, a
 * `band` of rows of a `table`, or the content of a `footnote`.
 * @typedef {{paragraphId: string, offset: number, item?: Item, table?: object, band?: object, footnote?: object}} Anchor
 *
 * What the text of a story depends on besides its runs.
 * @typedef {object} TextContext
 * @property {string} pageId
 * @property {number} columnWidth
 * @property {{footnote: number, endnote: number}} noteCounts Shared by a story and all that is in it.
 * @property {number} [footnoteNumber] Set inside a footnote.
 */

const SPECIAL_CHARACTER_PATTERN = /[^ -\ufffb]/g;
const LEFT_PAGE_ALIGNMENTS = {
  ToBindingSide: 'RightAlign',
  AwayFromBindingSide: 'LeftAlign',
};

/** Returns the runs of each paragraph. A table is a paragraph of its own. */
function splitParagraphs(runs) {
  const paragraphs = [[]];
  const isTable = (run) => run?.inline?.kind === 'table';
  const isEmpty = ({text, inline}) => text === '' && !inline;
  runs.forEach((run) => {
    run.text.split(CHARACTERS.paragraphEnd).forEach((text, index) => {
      if (index > 0) paragraphs.push([]);
      const part = {...run, text};
      const current = paragraphs[paragraphs.length - 1];
      if (isTable(part) && current.every(isEmpty))
        current.splice(0, Infinity, part);
      else if (isTable(part) || (isTable(current[0]) && !isEmpty(part)))
        paragraphs.push([part]);
      else current.push(part);
    });
  });
  return paragraphs.filter((paragraph) => paragraph.length > 0);
}

function takeNoteNumber({noteCounts}, kind) {
  noteCounts[kind] += 1;
  return noteCounts[kind];
}

function convertText(conversion, text, context) {
  const replacedText = text.replace(SPECIAL_CHARACTER_PATTERN, (character) => {
    switch (character) {
      case CHARACTERS.pageNumber:
        return PAGE_NUMBER_FIELD;
      case CHARACTERS.rightIndentTab:
        return '\t';
      case CHARACTERS.noteNumber:
        return context.footnoteNumber ?? takeNoteNumber(context, 'endnote');
      case CHARACTERS.sectionMarker:
        conversion.addReportEntry(MESSAGES.textVariable);
        return (
          conversion.getResource(createSectionMarkers).get(context.pageId) ?? ''
        );
      case OBJECT_PLACEHOLDER:
        return '';
      default:
        return character;
    }
  });
  return normalizeStoryText(replacedText).replaceAll('\n', ' ');
}

/** `breakType` is that of the break character that ends the previous paragraph. */
function convertParagraphFormat(
  conversion,
  runs,
  {context, breakType = 'Anywhere'},
) {
  const formats = getTextFormats(conversion);
  const {paragraphStyleId, paragraphAttributes} = runs[runs.length - 1];
  const paragraph = formats.convertParagraph(
    paragraphStyleId,
    paragraphAttributes,
  );
  const {Justification, TabList = [], RightIndent = 0} = paragraph.attributes;
  const changes = {};
  if (breakType !== 'Anywhere') changes.StartParagraph = breakType;
  if (
    Justification in LEFT_PAGE_ALIGNMENTS &&
    isLeftOfSpine(conversion.document, context.pageId)
  )
    changes.Justification = LEFT_PAGE_ALIGNMENTS[Justification];
  if (runs.some(({text}) => text.includes(CHARACTERS.rightIndentTab))) {
    const position = context.columnWidth / conversion.scale - RightIndent;
    const usedStops = runs.some(({text}) => text.includes('\t')) ? TabList : [];
    changes.TabList = [
      ...usedStops,
      {
        position,
        alignment: 'RightAlign',
        leader: TabList[TabList.length - 1]?.leader ?? '',
      },
    ];
  }
  return Object.keys(changes).length > 0
    ? formats.convertParagraph(paragraphStyleId, {
        ...paragraphAttributes,
        ...changes,
      })
    : paragraph;
}

/** Resolves to the `text` and `format` that stand for an Inline, and the fields of its `anchor`. */
async function convertInline(conversion, {kind, item, runs}, context) {
  if (kind !== 'item') {
    const number = takeNoteNumber(context, kind);
    const footnote =
      runs &&
      (await convertRuns(conversion, runs, {
        ...context,
        footnoteNumber: number,
      }));
    return {
      text: String(number),
      format: {position: 'superscript'},
      anchor: footnote && {footnote},
    };
  }
  const bounds = getItemBounds(item);
  const {AnchoredPosition = 'InlinePosition', AnchorYoffset = 0} =
    item.attributes;
  if (!bounds || AnchoredPosition === 'Anchored')
    return {text: '', anchor: bounds && {item}};
  const {width, height} = toRect(bounds);
  const {scale} = conversion;
  const format =
    AnchoredPosition === 'AboveLine'
      ? {
          placeholderSize: {width: context.columnWidth, height: height * scale},
          leading: null,
        }
      : {
          placeholderSize: {
            width: width * scale,
            height: Math.max(0, height + AnchorYoffset) * scale,
          },
        };
  return {text: OBJECT_PLACEHOLDER, format, anchor: {item}};
}

async function convertTextParagraph(
  conversion,
  runs,
  paragraphFormat,
  context,
) {
  const formats = getTextFormats(conversion);
  const spans = [];
  const anchors = [];
  let offset = 0;
  const shownRuns = runs.filter(({text, inline}) => text !== '' || inline);
  for (const run of shownRuns.length > 0 ? shownRuns : runs.slice(-1)) {
    const {styleId, format} = formats.convertRun(paragraphFormat, run);
    const inline =
      run.inline && (await convertInline(conversion, run.inline, context));
    const text = inline
      ? inline.text
      : convertText(conversion, run.text, context);
    if (inline?.anchor) anchors.push({...inline.anchor, offset});
    spans.push({
      text,
      styleId,
      format: inline ? {...format, ...inline.format} : format,
    });
    offset += text.length;
  }
  const paragraph = createParagraph({
    spans,
    styleId: paragraphFormat.styleId,
    format: paragraphFormat.format,
  });
  return {
    paragraphs: [paragraph],
    anchors: anchors.map((anchor) => ({...anchor, paragraphId: paragraph.id})),
  };
}

/** Each band of rows is a paragraph with a placeholder, so a table can continue in the next column. */
async function convertTableParagraph(
  conversion,
  source,
  {styleId, format},
  context,
) {
  const table = await measureTable(conversion, source, (runs, columnWidth) =>
    convertRuns(conversion, runs, {...context, columnWidth}),
  );
  const paragraphs = table.bands.map(({height}, index) =>
    createParagraph({
      spans: [
        {
          text: OBJECT_PLACEHOLDER,
          format: {
            placeholderSize: {width: table.width, height},
            leading: height,
          },
        },
      ],
      styleId,
      format: {
        ...format,
        firstLineIndent: 0,
        listType: 'none',
        alignsToGrid: false,
        keepsWithNext: false,
        spaceBefore: index === 0 ? table.spaceBefore : 0,
        spaceAfter: index === table.bands.length - 1 ? table.spaceAfter : 0,
        ...(index > 0 && {startsIn: 'anywhere'}),
      },
    }),
  );
  const anchors = table.bands.flatMap((band, index) =>
    [{table, band}, ...band.footnoteAnchors].map((anchor) => ({
      ...anchor,
      paragraphId: paragraphs[index].id,
      offset: 0,
    })),
  );
  return {paragraphs, anchors};
}

/** Resolves to `{paragraphs, anchors}` for the runs of a story, cell or footnote. */
export async function convertRuns(conversion, runs, context) {
  const parts = [];
  let breakType;
  for (const paragraphRuns of splitParagraphs(runs)) {
    await conversion.yieldIfDue();
    const format = convertParagraphFormat(conversion, paragraphRuns, {
      context,
      breakType,
    });
    const table = paragraphRuns[0].inline?.table;
    parts.push(
      await (table
        ? convertTableParagraph(conversion, table, format, context)
        : convertTextParagraph(conversion, paragraphRuns, format, context)),
    );
    breakType =
      paragraphRuns[paragraphRuns.length - 1].attributes.ParagraphBreakType;
  }
  return joinContents(parts);
}

export function joinContents(contents) {
  return {
    paragraphs: contents.flatMap(({paragraphs}) => paragraphs),
    anchors: contents.flatMap(({anchors}) => anchors),
  };
}
