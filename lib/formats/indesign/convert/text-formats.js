import {
  createTextStyle,
  getDefaultFormat,
  isParagraphProperty,
  resolveFormat,
} from '../../../document';
import {createId} from '../../../runtime';
import {findFontFace, listFontFaces} from '../../../text';
import {MESSAGES} from '../messages';
import {getStyleAttributes} from '../publication';
import {
  convertTextAttributes,
  listUnsupportedFeatures,
} from './text-properties';

const STYLE_NAMES = new Map([['NormalParagraphStyle', '[Basic Paragraph]']]);
const NO_CHARACTER_STYLE_NAME = '[No character style]';

/** Returns the properties of `format` that differ from `inheritedFormat`. */
function getOverrides(format, inheritedFormat) {
  return Object.fromEntries(
    Object.entries(format).filter(
      ([key, value]) =>
        value !== inheritedFormat[key] &&
        JSON.stringify(value) !== JSON.stringify(inheritedFormat[key]),
    ),
  );
}

/**
 * A format property can depend on several attributes, which are inherited separately. So each level
 * converts all attributes that are in effect, and stores what differs from the level above.
 */
class TextFormats {
  constructor(conversion) {
    this.conversion = conversion;
    this.sourceStyles = conversion.publication.styles;
    this.faces = listFontFaces(
      conversion.document,
      conversion.request.services,
    );
    this.styleIds = {paragraph: new Map(), character: new Map()};
    this.paragraphFormats = new Map();
    this.usedFamilies = new Set();
  }

  addStylesOfKind(kind, documentStyles, defaultFormat) {
    const styles = this.sourceStyles[kind];
    const styleIds = this.styleIds[kind];
    const convertStyle = (sourceId) =>
      convertTextAttributes(
        this.conversion,
        getStyleAttributes(styles, sourceId),
      );
    styles.forEach(({name}, sourceId) => {
      if (name !== NO_CHARACTER_STYLE_NAME) styleIds.set(sourceId, createId());
    });
    styleIds.forEach((id, sourceId) => {
      const {name, basedOnId} = styles.get(sourceId);
      documentStyles.set(
        id,
        createTextStyle({
          id,
          name: STYLE_NAMES.get(name) ?? name.replaceAll('\\:', ':'),
          basedOnId: styleIds.get(basedOnId),
          format: getOverrides(convertStyle(sourceId), {
            ...defaultFormat,
            ...convertStyle(basedOnId),
          }),
        }),
      );
    });
  }

  addStyles() {
    const {document} = this.conversion;
    this.addStylesOfKind(
      'paragraph',
      document.paragraphStyles,
      getDefaultFormat(document),
    );
    this.addStylesOfKind('character', document.characterStyles, {});
  }

  /** Returns the `styleId` and `format` of a paragraph, with the `attributes` that are in effect for it. */
  convertParagraph(sourceStyleId, ownAttributes) {
    const key = JSON.stringify([sourceStyleId, ownAttributes]);
    if (!this.paragraphFormats.has(key)) {
      const styleId = this.styleIds.paragraph.get(sourceStyleId) ?? null;
      const attributes = {
        ...getStyleAttributes(this.sourceStyles.paragraph, sourceStyleId),
        ...ownAttributes,
      };
      const format = getOverrides(
        convertTextAttributes(this.conversion, attributes),
        resolveFormat(this.conversion.document, {styleId, format: {}}),
      );
      this.paragraphFormats.set(key, {
        styleId,
        format,
        attributes,
        runFormats: new Map(),
      });
    }
    return this.paragraphFormats.get(key);
  }

  /** Names the exact face where family, weight and slant would find another, as for a condensed style. */
  findPostscriptName({AppliedFont, FontStyle}, format) {
    const {postscriptName} =
      this.conversion.publication.fonts.find(
        ({family, styleName}) =>
          family === AppliedFont && styleName === FontStyle,
      ) ?? {};
    const face =
      postscriptName &&
      this.faces.find(
        (candidate) => candidate.postscriptName === postscriptName,
      );
    return face && face !== findFontFace(this.faces, format).face
      ? postscriptName
      : null;
  }

  /** Returns the `styleId` and `format` of a Run. `paragraph` is a result of convertParagraph. */
  convertRun(paragraph, {characterStyleId, attributes: ownAttributes}) {
    const {conversion} = this;
    const key = JSON.stringify([characterStyleId, ownAttributes]);
    if (!paragraph.runFormats.has(key)) {
      const styleId = this.styleIds.character.get(characterStyleId) ?? null;
      const attributes = {
        ...paragraph.attributes,
        ...getStyleAttributes(this.sourceStyles.character, characterStyleId),
        ...ownAttributes,
      };
      const inheritedFormat = resolveFormat(conversion.document, paragraph, {
        styleId,
        format: {},
      });
      const format = {...inheritedFormat};
      Object.entries(convertTextAttributes(conversion, attributes)).forEach(
        ([property, value]) => {
          if (!isParagraphProperty(property)) format[property] = value;
        },
      );
      format.postscriptName = this.findPostscriptName(attributes, format);
      if (!format.postscriptName) this.usedFamilies.add(format.fontFamily);
      listUnsupportedFeatures(attributes, conversion.publication).forEach(
        (label) => conversion.addReportEntry(MESSAGES.textFeature(label)),
      );
      paragraph.runFormats.set(key, {
        styleId,
        format: getOverrides(format, inheritedFormat),
      });
    }
    return paragraph.runFormats.get(key);
  }
}

function createTextFormats(conversion) {
  return new TextFormats(conversion);
}

export function getTextFormats(conversion) {
  return conversion.getResource(createTextFormats);
}
