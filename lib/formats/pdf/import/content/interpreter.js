import {assertNestingDepth} from '../../../../document';
import {IDENTITY_MATRIX, SubpathBuilder} from '../../../../geometry';
import {CorruptFileError} from '../../../../runtime';
import {REPORT_MESSAGES} from '../messages';
import {Tokenizer} from '../syntax/tokenizer';
import {OBJECT_OPERATORS} from './object-operators';
import {PATH_OPERATORS} from './path-operators';
import {STATE_OPERATORS} from './state-operators';
import {TEXT_OPERATORS} from './text-operators';

/**
 * One painted object, in page coordinates: a LayerNode `node`, or a TextFragment `fragment` with its `blendMode`.
 * @typedef {{bounds: Bounds, clip: Clip | null, softMask: object | null, groups: ContentGroup[]}} DisplayItem
 */

const OPERATORS = new Map(
  Object.entries({
    ...STATE_OPERATORS,
    ...PATH_OPERATORS,
    ...TEXT_OPERATORS,
    ...OBJECT_OPERATORS,
  }),
);
const OPERATIONS_PER_STEP = 64;

/** Turns one content stream into DisplayItems. Operators get it as their `scope`. */
export class Interpreter {
  /** With the task `traceStencil(scope, stream)`, stencil images become paths. */
  constructor(importer, {resources, state, traceStencil}) {
    Object.assign(this, {importer, resources, state, traceStencil});
    /** Patterns are positioned in the initial user space. */
    this.baseMatrix = state.matrix;
    this.savedStates = [];
    this.path = new SubpathBuilder();
    this.clipRule = null;
    this.textMatrix = IDENTITY_MATRIX;
    this.lineMatrix = IDENTITY_MATRIX;
    this.clipTextItems = [];
    /** The innermost marked content. */
    this.mark = {parent: null, groups: [], replacement: null};
    this.items = [];
  }

  getResource(category, name) {
    const resource = this.resources
      .getDictionary(category)
      ?.getDictionary(name);
    if (!resource)
      throw new CorruptFileError(`${category} resource ${name} is not defined`);
    return resource;
  }

  beginMarkedContent({groups = [], actualText}) {
    const parent = this.mark;
    this.mark = {
      parent,
      groups:
        groups.length > 0
          ? [...new Set([...parent.groups, ...groups])]
          : parent.groups,
      replacement:
        actualText === undefined ? parent.replacement : {text: actualText},
    };
    assertNestingDepth(this.mark.groups.length);
  }

  endMarkedContent() {
    this.mark = this.mark.parent ?? this.mark;
  }

  addItem({node, fragment, blendMode, bounds}, {clip, softMask} = this.state) {
    if (!Number.isFinite(bounds.minX + bounds.minY + bounds.maxX + bounds.maxY))
      throw new CorruptFileError('object bounds are not finite');

    this.items.push({
      node,
      fragment,
      blendMode,
      bounds,
      clip,
      softMask,
      groups: this.mark.groups,
    });
  }

  /** Adds `node` with the opacity `alpha`, and the blend mode, clip and soft mask of `state`. */
  addNode(node, bounds, alpha, state = this.state) {
    this.importer.countObject();
    node.layer.opacity *= alpha;
    if (state.blendMode !== 'normal') node.layer.blendMode = state.blendMode;
    this.addItem({node, bounds}, state);
  }

  /** A task that runs the operations in `bytes`. A damaged one is skipped and reported. */
  *runOperations(bytes, onProgress) {
    const tokenizer = new Tokenizer(bytes);
    this.tokenizer = tokenizer;
    for (
      let count = 1, operands = tokenizer.readOperation();
      operands;
      count += 1, operands = tokenizer.readOperation()
    ) {
      try {
        const task = OPERATORS.get(tokenizer.operator)?.(this, operands);
        if (task) yield* task;
      } catch (error) {
        this.importer.handleDamage(error, REPORT_MESSAGES.damagedContent);
      }
      if (count % OPERATIONS_PER_STEP === 0) {
        onProgress?.(tokenizer.offset / bytes.length);
        yield;
      }
    }
  }
}
