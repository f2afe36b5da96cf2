import {CorruptFileError} from '../../../runtime';
import {forEachElement, getTextContent} from '../../common/xml';
import {StyleSheet, parseDeclarations} from './style-sheet';
import {DEFAULT_FONT_SIZE, parseCssLength} from './values';

const UNINHERITED_PROPERTIES = new Set(
  `alignment-baseline baseline-shift clip-path display filter flood-color flood-opacity isolation
  lighting-color mask mask-type mix-blend-mode opacity overflow stop-color stop-opacity
  text-decoration transform transform-box transform-origin unicode-bidi vector-effect`.split(
    /\s+/,
  ),
);
const INHERITED_PROPERTIES =
  `clip-rule color color-interpolation-filters direction
  dominant-baseline fill fill-opacity fill-rule font-family font-kerning font-size font-stretch
  font-style font-variant font-weight image-rendering letter-spacing marker-end marker-mid
  marker-start paint-order stroke stroke-dasharray stroke-dashoffset stroke-linecap stroke-linejoin
  stroke-miterlimit stroke-opacity stroke-width text-anchor visibility word-spacing writing-mode
  xml:space`.split(/\s+/);
const PRESENTATION_ATTRIBUTES = new Set([
  ...UNINHERITED_PROPERTIES,
  ...INHERITED_PROPERTIES,
]);
const FONT_SIZE_KEYWORDS = {
  'xx-small': '9',
  'x-small': '10',
  small: '13',
  medium: '16',
  large: '18',
  'x-large': '24',
  'xx-large': '32',
  smaller: '83%',
  larger: '120%',
};
const VARIABLE_PATTERN =
  /var\(\s*(--[\w-]+)\s*(?:,((?:[^()]|\([^()]*\))*))?\)/g;
const URL_PATTERN = /^url\(\s*["']?([^"')]*)/;
// Variables that refer to each other would otherwise grow exponentially with the nesting depth.
const MAX_VARIABLE_LENGTH = 1000;

export const EXTERNAL_REFERENCE_MESSAGE =
  'Content that is linked from other files was left out.';
const SCRIPT_MESSAGE = 'Scripts and animations were left out.';

/** One parsed SVG file: its references and computed styles. It never loads anything external. */
export class SvgSource {
  constructor(root, addReportEntry) {
    if (root.name !== 'svg')
      throw new CorruptFileError(`root element must be svg, got ${root.name}`);
    Object.assign(this, {root, addReportEntry});
    this.elementsById = new Map();
    this.inheritedStyles = new WeakMap();
    this.treeStyles = new Map();
    let styleText = '';
    forEachElement(root, (element) => {
      const {id, type = 'text/css'} = element.attributes;
      if (id && !this.elementsById.has(id)) this.elementsById.set(id, element);
      if (element.name === 'style' && type === 'text/css')
        styleText += getTextContent(element);
      if (element.name === 'script' || element.name.startsWith('animate'))
        addReportEntry(SCRIPT_MESSAGE);
    });
    if (styleText.includes('@import'))
      addReportEntry(EXTERNAL_REFERENCE_MESSAGE);
    this.styleSheet = new StyleSheet(styleText);
  }

  findByAddress(address) {
    if (!address) return undefined;
    if (address.startsWith('#')) return this.elementsById.get(address.slice(1));
    this.addReportEntry(EXTERNAL_REFERENCE_MESSAGE);
    return undefined;
  }

  /** Returns the element that a `url(#id)` value refers to, if it has one of `names`. */
  findByUrl(value, ...names) {
    const element = this.findByAddress(value?.match(URL_PATTERN)?.[1].trim());
    return names.includes(element?.name) ? element : undefined;
  }

  /** Returns the attributes and children of a gradient, pattern or filter, with those of its templates. */
  resolveTemplate(element) {
    const getFamily = ({name}) => name.replace(/^(linear|radial)/, '');
    const chain = new Set();
    for (
      let link = element;
      link && !chain.has(link) && getFamily(link) === getFamily(element);
      link = this.findByAddress(getHref(link))
    ) {
      chain.add(link);
    }
    const links = [...chain];
    return {
      attributes: links.reduce(
        (attributes, link) => ({...link.attributes, ...attributes}),
        {},
      ),
      contentElement:
        links.find(({children}) => children.length > 0) ?? element,
    };
  }

  getDeclaredStyle(element) {
    const {attributes} = element;
    const declared = {};
    Object.keys(attributes).forEach((name) => {
      if (PRESENTATION_ATTRIBUTES.has(name))
        declared[name] = attributes[name].trim();
    });
    const blocks = this.styleSheet.findDeclarations(element);
    if (attributes.style) blocks.push(parseDeclarations(attributes.style));
    blocks.forEach(({normal}) => Object.assign(declared, normal));
    blocks.forEach(({important}) => Object.assign(declared, important));
    const {marker} = declared;
    return marker
      ? {
          'marker-start': marker,
          'marker-mid': marker,
          'marker-end': marker,
          ...declared,
        }
      : declared;
  }

  getInheritedStyle(parentStyle) {
    if (!this.inheritedStyles.has(parentStyle)) {
      this.inheritedStyles.set(
        parentStyle,
        Object.fromEntries(
          Object.entries(parentStyle).filter(
            ([name]) => !UNINHERITED_PROPERTIES.has(name),
          ),
        ),
      );
    }
    return this.inheritedStyles.get(parentStyle);
  }

  /** Returns values by CSS property name. `font-size` is a number, and all others are text. */
  computeStyle(element, parentStyle = {'font-size': DEFAULT_FONT_SIZE}) {
    const declared = this.getDeclaredStyle(element);
    const style = {...this.getInheritedStyle(parentStyle), ...declared};
    const getVariable = (match, name, defaultValue = '') =>
      (style[name.toLowerCase()] ?? defaultValue)
        .slice(0, MAX_VARIABLE_LENGTH)
        .trim();
    Object.keys(declared).forEach((name) => {
      const value = declared[name];
      if (
        value === 'inherit' ||
        value === '' ||
        (name === 'color' && value === 'currentColor')
      )
        style[name] = parentStyle[name];
      else if (value.includes('var('))
        style[name] = value.replace(VARIABLE_PATTERN, getVariable);
    });
    const fontSize = style['font-size'];
    if (typeof fontSize === 'string') {
      const parentSize = parentStyle['font-size'];
      style['font-size'] =
        parseCssLength(
          FONT_SIZE_KEYWORDS[fontSize] ?? fontSize,
          parentSize,
          parentSize,
        ) ?? parentSize;
    }
    return style;
  }

  /** Returns the style that an element has at its own position in the file. */
  getTreeStyle(element) {
    if (!this.treeStyles.has(element)) {
      this.treeStyles.set(
        element,
        this.computeStyle(
          element,
          element.parent ? this.getTreeStyle(element.parent) : undefined,
        ),
      );
    }
    return this.treeStyles.get(element);
  }
}

export function getHref({attributes}) {
  return (
    attributes.href ??
    attributes[Object.keys(attributes).find((name) => name.endsWith(':href'))]
  )?.trim();
}
