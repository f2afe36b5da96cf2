import {fromBase64} from '@exodus/bytes/base64.js';

import {createNode} from '../../../geometry';
import {findChild, findChildren, getTextContent} from '../../common/xml';
import {ITEM_ATTRIBUTES} from '../attributes';
import {MESSAGES} from '../messages';
import {getStyleAttributes, parseLinkName} from '../publication';
import {
  findProperty,
  parseMatrix,
  parseName,
  parseNumber,
  parsePoint,
  parseReference,
  readAttributes,
  readSides,
  readStop,
} from './values';

const SHAPE_NAMES = ['Rectangle', 'Oval', 'Polygon', 'GraphicLine'];
const TEXT_FRAME_NAMES = ['TextFrame', 'EndnoteTextFrame'];
const FORM_FIELD_NAMES = [
  'Button',
  'CheckBox',
  'ComboBox',
  'ListBox',
  'MultiStateObject',
  'RadioButton',
  'SignatureField',
  'TextBox',
];
const ITEM_NAMES = [
  ...SHAPE_NAMES,
  ...TEXT_FRAME_NAMES,
  ...FORM_FIELD_NAMES,
  'Group',
  'FlexObject',
];
const GRAPHIC_NAMES = [
  'Image',
  'PDF',
  'EPS',
  'SVG',
  'WMF',
  'PICT',
  'ImportedPage',
];
const MEDIA_NAMES = ['Movie', 'Sound', 'HtmlItem'];
const PREFERENCE_NAMES = [
  'TextFramePreference',
  'TextWrapPreference',
  'AnchoredObjectSetting',
];
const TRANSPARENCY_PATTERN = /^(|Fill|Stroke|Content)TransparencySetting$/;

function decodeBase64(text) {
  return fromBase64(text.replace(/\s/g, ''));
}

/** `target` is the part of the item that the effect applies to, and is empty for all of it. */
function readEffect(source, effect, target) {
  const prefix = `${target}${effect.name}.`;
  const attributes = readAttributes(source, effect, ITEM_ATTRIBUTES, prefix);
  const stops = findChildren(effect, 'OpacityGradientStop').map((stop) => ({
    ...readStop(stop),
    opacity: parseNumber(stop.attributes.Opacity, 100) / 100,
  }));
  return stops.length > 0
    ? {...attributes, [`${prefix}Stops`]: stops}
    : attributes;
}

/** Returns what a page item, graphic or object style sets itself. */
export function readItemAttributes(source, element) {
  const attributes = readAttributes(source, element, ITEM_ATTRIBUTES);
  element.children.forEach((child) => {
    if (PREFERENCE_NAMES.includes(child.name))
      Object.assign(attributes, readAttributes(source, child, ITEM_ATTRIBUTES));
    const target = child.name.match(TRANSPARENCY_PATTERN)?.[1];
    if (target !== undefined)
      child.children.forEach((effect) =>
        Object.assign(attributes, readEffect(source, effect, target)),
      );
  });
  return attributes;
}

function readNode({attributes}) {
  const {Anchor, LeftDirection = Anchor, RightDirection = Anchor} = attributes;
  return createNode({
    ...parsePoint(Anchor),
    inHandle: parsePoint(LeftDirection),
    outHandle: parsePoint(RightDirection),
  });
}

function readSubpaths(geometry) {
  return (geometry?.children ?? []).map((path) => ({
    isClosed: path.attributes.PathOpen !== 'true',
    nodes: findChild(path, 'PathPointArray')?.children.map(readNode) ?? [],
  }));
}

/** A damaged thumbnail is no reason to refuse the document, so it gives no bytes. */
async function decodeThumbnail(text) {
  try {
    return decodeBase64(text);
  } catch {
    return new Uint8Array(0);
  }
}

function readGraphic(source, frame) {
  const media = frame.children.find(({name}) => MEDIA_NAMES.includes(name));
  if (media) source.messages.add(MESSAGES.interactive);
  const element = (media ?? frame).children.find(({name}) =>
    GRAPHIC_NAMES.includes(name),
  );
  if (!element) return null;
  const {left, top, right, bottom} = readSides(
    findProperty(element, 'GraphicBounds'),
  );
  const uri = findChild(element, 'Link')?.attributes.LinkResourceURI;
  const contents = findProperty(element, 'Contents');
  const contentsText = contents && getTextContent(contents);
  const thumbnailText = findChild(element, 'Thumbnail')?.content.join('');
  const {PageNumber} = (findChild(element, 'PDFAttribute') ?? element)
    .attributes;
  return {
    transform: parseMatrix(element.attributes.ItemTransform),
    bounds: {minX: left, minY: top, maxX: right, maxY: bottom},
    attributes: readItemAttributes(source, element),
    linkName: uri ? parseLinkName(uri) : null,
    pageIndex: parseNumber(PageNumber, 1) - 1,
    clipSubpaths: readSubpaths(findProperty(element, 'ClippingPathGeometry')),
    readContents: contentsText ? async () => decodeBase64(contentsText) : null,
    readPreview: thumbnailText ? () => decodeThumbnail(thumbnailText) : null,
  };
}

/** readIdml sets `threadIndex` once all frames are known. */
function readThreadMember(source, {attributes}, fields) {
  const member = {
    storyId: attributes.ParentStory,
    threadIndex: null,
    ...fields,
  };
  source.threadLinks.push({
    id: attributes.Self,
    nextId: parseReference(attributes.NextTextFrame),
    member,
  });
  return member;
}

function readTextPath(source, element) {
  const {StartBracket, EndBracket, FlipPathEffect} = element.attributes;
  return readThreadMember(source, element, {
    start: parseNumber(StartBracket),
    end: parseNumber(EndBracket),
    isFlipped: FlipPathEffect === 'Flipped',
  });
}

function findActiveState(element) {
  const states = findChildren(element, 'State');
  return (
    states.find(({attributes}) => attributes.Active === 'true') ?? states[0]
  );
}

export function isItemElement({name}) {
  return ITEM_NAMES.includes(name);
}

export function readItem(source, element) {
  const {Self, Name, ItemLayer, ItemTransform, AppliedObjectStyle} =
    element.attributes;
  const isTextFrame = TEXT_FRAME_NAMES.includes(element.name);
  const textPath = findChild(element, 'TextPath');
  if (FORM_FIELD_NAMES.includes(element.name))
    source.messages.add(MESSAGES.interactive);
  return {
    id: Self,
    name: parseName(Name),
    layerId: parseReference(ItemLayer),
    transform: parseMatrix(ItemTransform),
    attributes: {
      ...getStyleAttributes(source.objectStyles, AppliedObjectStyle),
      ...readItemAttributes(source, element),
    },
    subpaths:
      isTextFrame || SHAPE_NAMES.includes(element.name)
        ? readSubpaths(findProperty(element, 'PathGeometry'))
        : null,
    children: readItems(source, findActiveState(element) ?? element),
    textFrame: isTextFrame ? readThreadMember(source, element) : null,
    textPath: textPath ? readTextPath(source, textPath) : null,
    graphic: readGraphic(source, element),
  };
}

/** Returns the page items in `parent`, bottom to top. */
export function readItems(source, parent) {
  if (findChild(parent, 'EPSText')) source.messages.add(MESSAGES.pastedText);
  return parent.children
    .filter(isItemElement)
    .map((element) => readItem(source, element));
}
