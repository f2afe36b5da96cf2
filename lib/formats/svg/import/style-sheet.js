import {compile} from 'css-select';
import generateCss from 'css-tree/generator';
import parseCss from 'css-tree/parser';

import {getTextContent} from '../../common/xml';
import {expandFontShorthand} from './text/font-shorthand';

const SPECIFICITY_WEIGHTS = {
  IdSelector: 1e6,
  ClassSelector: 1e3,
  AttributeSelector: 1e3,
  PseudoClassSelector: 1e3,
  TypeSelector: 1,
};
const KEY_PREFIXES = {IdSelector: '#', ClassSelector: '.'};
const COMMENT_PATTERN = /\/\*[^]*?(?:\*\/|$)/g;
const DECLARATION_PATTERN =
  /(?:^|;)\s*([\w-]+)\s*:((?:[^;!("']+|"[^"]*"|'[^']*'|\([^)]*\))*)(!\s*important)?/g;

const SELECTOR_OPTIONS = {
  xmlMode: true,
  adapter: {
    isTag: () => true,
    getAttributeValue: (element, name) => element.attributes[name],
    getChildren: (element) => element.children,
    getName: (element) => element.name,
    getParent: (element) => element.parent,
    getSiblings: (element) => element.parent?.children ?? [element],
    getText: getTextContent,
    hasAttrib: (element, name) => name in element.attributes,
    removeSubsets: (elements) => elements,
  },
};

/** Returns `{normal, important}`, each with values by property name. */
export function parseDeclarations(text) {
  const declarations = {normal: {}, important: {}};
  for (const match of text
    .replace(COMMENT_PATTERN, '')
    .matchAll(DECLARATION_PATTERN)) {
    const name = match[1].toLowerCase();
    const values = declarations[match[3] ? 'important' : 'normal'];
    if (name === 'font')
      Object.assign(values, expandFontShorthand(match[2].trim()));
    else values[name] = match[2].trim();
  }
  return declarations;
}

function compileSelector(selector) {
  try {
    return compile(generateCss(selector), SELECTOR_OPTIONS);
  } catch {
    // CSS ignores a rule with an unknown selector.
    return () => false;
  }
}

/** Returns the rules that apply to a static image on a screen. */
function listScreenRules(block) {
  return block.children.toArray().flatMap((node) => {
    if (node.type === 'Rule')
      return node.prelude.type === 'SelectorList' ? [node] : [];
    return node.name === 'media' &&
      node.block &&
      /^\s*(all|screen)\s*$/.test(node.prelude?.value)
      ? listScreenRules(node.block)
      : [];
  });
}

export class StyleSheet {
  constructor(text) {
    /** Rules by the class or id that ends their selector, or else by the empty string. */
    this.rulesByKey = new Map();
    listScreenRules(
      parseCss(text, {parseValue: false, parseAtrulePrelude: false}),
    ).forEach(({prelude, block}, index) => {
      const declarations = parseDeclarations(generateCss(block).slice(1, -1));
      prelude.children.forEach((selector) =>
        this.addRule(selector, {declarations, index}),
      );
    });
  }

  addRule(selector, fields) {
    const parts = selector.children.toArray();
    const {type, name} = parts[parts.length - 1];
    const key =
      KEY_PREFIXES[type] && !name.includes('\\')
        ? KEY_PREFIXES[type] + name
        : '';
    if (!this.rulesByKey.has(key)) this.rulesByKey.set(key, []);
    this.rulesByKey.get(key).push({
      ...fields,
      matches: compileSelector(selector),
      specificity: parts
        .filter((part) => part.name !== '*')
        .reduce((sum, part) => sum + (SPECIFICITY_WEIGHTS[part.type] ?? 0), 0),
    });
  }

  /** Returns the declarations of the rules that match `element`, by rising priority. */
  findDeclarations(element) {
    if (this.rulesByKey.size === 0) return [];
    const {id, class: classNames = ''} = element.attributes;
    return ['', `#${id}`, ...classNames.split(/\s+/).map((name) => `.${name}`)]
      .flatMap((key) => this.rulesByKey.get(key) ?? [])
      .filter(({matches}) => matches(element))
      .sort(
        (first, second) =>
          first.specificity - second.specificity || first.index - second.index,
      )
      .map(({declarations}) => declarations);
  }
}
