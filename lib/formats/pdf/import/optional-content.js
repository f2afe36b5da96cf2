import {assertNestingDepth} from '../../../document';
import {Dictionary, EMPTY_DICTIONARY, toArray} from './syntax/objects';
import {decodeLayerName} from './syntax/text-strings';

/**
 * The fields of the group layer that holds some content.
 * @typedef {{name: string, visible: boolean, locked: boolean}} ContentGroup
 */

/** The optional content groups of a file, which are also the layers of an Illustrator file. */
export class OptionalContent {
  constructor(catalog) {
    const configuration =
      catalog.getDictionary('OCProperties')?.getDictionary('D') ??
      EMPTY_DICTIONARY;
    this.isOnByDefault = configuration.get('BaseState') !== 'OFF';
    this.exceptions = new Set(
      configuration.listDictionaries(this.isOnByDefault ? 'OFF' : 'ON'),
    );
    this.lockedGroups = new Set(configuration.listDictionaries('Locked'));
    this.paths = new Map();
    this.expressionValues = new Map();
    this.readOrder(toArray(configuration.get('Order')), [], new Set());
  }

  /** In `order`, an array holds the children of the group before it, or of its own leading label. */
  readOrder(order, parentPath, visitedArrays) {
    assertNestingDepth(parentPath.length);
    visitedArrays.add(order);
    order.forEach((item, index) => {
      if (item instanceof Dictionary) {
        this.paths.set(item, [...parentPath, this.describeGroup(item)]);
      } else if (Array.isArray(item) && !visitedArrays.has(item)) {
        const path =
          item[0] instanceof Uint8Array
            ? [
                ...parentPath,
                {name: decodeLayerName(item[0]), visible: true, locked: false},
              ]
            : (this.paths.get(order[index - 1]) ?? parentPath);
        this.readOrder(item, path, visitedArrays);
      }
    });
  }

  describeGroup(group) {
    return {
      name: decodeLayerName(group.get('Name')),
      visible: this.isOn(group),
      locked: this.lockedGroups.has(group),
    };
  }

  /** Evaluates a group, or a visibility expression of groups. */
  isOn(expression) {
    if (!Array.isArray(expression))
      return this.isOnByDefault !== this.exceptions.has(expression);
    if (!this.expressionValues.has(expression)) {
      const values = expression.slice(1).map((operand) => this.isOn(operand));
      const results = {
        And: !values.includes(false),
        Or: values.includes(true),
        Not: !values[0],
      };
      this.expressionValues.set(expression, results[expression[0]] !== false);
    }
    return this.expressionValues.get(expression);
  }

  readMembershipPath(membership) {
    const groups = membership.listDictionaries('OCGs');
    const policy = membership.getName('P') ?? 'AnyOn';
    const expression = membership.get('VE');
    if (!expression && groups.length <= 1 && policy.endsWith('On'))
      return this.getPath(groups[0]);
    const operands = groups.map((group) =>
      policy.endsWith('On') ? group : ['Not', group],
    );
    const visible = this.isOn(
      expression ?? [policy.startsWith('All') ? 'And' : 'Or', ...operands],
    );
    return [
      {name: decodeLayerName(groups[0]?.get('Name')), visible, locked: false},
    ];
  }

  /** Returns the nested ContentGroups of a group or membership dictionary, outermost first. */
  getPath(dictionary) {
    if (!(dictionary instanceof Dictionary)) return [];
    if (!this.paths.has(dictionary)) {
      this.paths.set(
        dictionary,
        dictionary.get('Type') === 'OCMD'
          ? this.readMembershipPath(dictionary)
          : [this.describeGroup(dictionary)],
      );
    }
    const path = this.paths.get(dictionary);
    // The order of a PDF's layer list does not hide a group that is on, whereas a hidden group layer would.
    return path[path.length - 1]?.visible
      ? path.filter(({visible}) => visible)
      : path;
  }
}
