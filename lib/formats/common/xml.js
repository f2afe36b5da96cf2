import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {SaxesParser} from 'saxes';

import {assertNestingDepth} from '../../document';
import {CorruptFileError, UserError, runTask} from '../../runtime';

/**
 * `name` has no namespace prefix, whereas the keys of `attributes` keep theirs. `children` holds
 * the child elements, and `content` holds them with the text between them, in document order.
 * @typedef {{name: string, prefix: string, attributes: Object<string, string>, parent: XmlElement | null, children: XmlElement[], content: (XmlElement | string)[]}} XmlElement
 */

const MAX_ENTITY_EXPANSION_LENGTH = 10_000_000;

const CHUNK_LENGTH = 16 * 1024;
const ENCODING_PATTERN =
  /^<\?xml[^>]*encoding\s*=\s*["']((?:iso-8859|windows)-\d+)/i;
const ENTITY_DECLARATION_PATTERN =
  /<!ENTITY\s+([^\s%]+)\s+(?:"([^"]*)"|'([^']*)')?/g;
const ENTITY_REFERENCE_PATTERN = /<!\[CDATA\[[^]*?(?:\]\]>|$)|&([^\s&;#]+);/g;
const ESCAPES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&apos;',
  '\n': '&#10;',
  '\r': '&#13;',
  '\t': '&#9;',
};

/** Escapes text for an attribute or an element, and removes characters that XML forbids. */
export function escapeXml(text) {
  return text.replace(
    /[&<>"']|[^ -\ufffd]/g,
    (character) => ESCAPES[character] ?? '',
  );
}

/** Returns the markup of an element. `content` is markup. Null and undefined attributes are omitted. */
export function formatXmlElement(name, attributes, content = '') {
  let startTag = `<${name}`;
  Object.keys(attributes).forEach((key) => {
    const value = attributes[key];
    if (value !== undefined && value !== null)
      startTag += ` ${key}="${escapeXml(String(value))}"`;
  });
  return content ? `${startTag}>${content}</${name}>` : `${startTag}/>`;
}

export function decodeXml(bytes) {
  const declaration = String.fromCharCode(...bytes.subarray(0, 100));
  return legacyHookDecode(bytes, declaration.match(ENCODING_PATTERN)?.[1]);
}

/** Replaces references to the entities that the document declares. An external entity is empty. */
function expandEntities(text) {
  const values = new Map(
    [...text.matchAll(ENTITY_DECLARATION_PATTERN)].map((match) => [
      match[1],
      match[2] ?? match[3] ?? '',
    ]),
  );
  if (values.size === 0) return text;
  const expandedValues = new Map();
  let expandedLength = 0;

  function expandReferences(source, depth) {
    assertNestingDepth(depth);
    return source.replace(ENTITY_REFERENCE_PATTERN, (reference, name) => {
      if (!values.has(name)) return reference;
      if (!expandedValues.has(name))
        expandedValues.set(name, expandReferences(values.get(name), depth + 1));
      expandedLength += expandedValues.get(name).length;
      if (expandedLength > MAX_ENTITY_EXPANSION_LENGTH) {
        throw new UserError(
          `The entities in this file expand to at least ${expandedLength.toLocaleString('en-US')} characters. The limit is ${MAX_ENTITY_EXPANSION_LENGTH.toLocaleString('en-US')}.`,
        );
      }
      return expandedValues.get(name);
    });
  }
  return expandReferences(text, 0);
}

function createElement(qualifiedName, attributes, parent) {
  const colonIndex = qualifiedName.indexOf(':');
  return {
    name: qualifiedName.slice(colonIndex + 1),
    prefix: qualifiedName.slice(0, Math.max(0, colonIndex)),
    attributes,
    parent,
    children: [],
    content: [],
  };
}

function* buildElementTree(text, {keepsInstructions = false}) {
  const parser = new SaxesParser();
  let root = null;
  let parent = null;
  let depth = 0;
  const appendText = (value) => parent?.content.push(value);
  parser.on('opentag', ({name, attributes}) => {
    depth += 1;
    assertNestingDepth(depth);
    const element = createElement(name, attributes, parent);
    parent?.children.push(element);
    parent?.content.push(element);
    root ??= element;
    parent = element;
  });
  parser.on('closetag', () => {
    depth -= 1;
    parent = parent.parent;
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('processinginstruction', ({target, body}) => {
    if (keepsInstructions)
      parent?.content.push(createElement(`?${target}`, {body}, parent));
  });
  parser.on('error', (error) => {
    throw new CorruptFileError(`invalid XML at ${error.message}`);
  });
  const source = expandEntities(text.trim());
  for (let offset = 0; offset < source.length; offset += CHUNK_LENGTH) {
    parser.write(source.slice(offset, offset + CHUNK_LENGTH));
    yield;
  }
  parser.close();
  return root;
}

/**
 * Resolves to the root element of `text`, parsed in time slices. With `keepsInstructions`, the
 * instruction `<?target body?>` appears in `content` as an element `?target` with the attribute `body`.
 */
export function parseXml(text, {signal, ...options} = {}) {
  return runTask(buildElementTree(text, options), signal);
}

export function findChild(element, name) {
  return element?.children.find((child) => child.name === name);
}

export function findChildren(element, name) {
  return element?.children.filter((child) => child.name === name) ?? [];
}

/** Calls `visit` for `element` and its descendants, in document order. */
export function forEachElement(element, visit) {
  visit(element);
  element.children.forEach((child) => forEachElement(child, visit));
}

export function getTextContent(element) {
  return element.content
    .map((node) => (typeof node === 'string' ? node : getTextContent(node)))
    .join('');
}
