import {assertNestingDepth} from '../../../../document';
import {clampNumber, multiplyMatrices} from '../../../../geometry';
import {getBlendModeNames} from '../../export/blend-modes';
import {
  CMYK_SPACE,
  GRAY_SPACE,
  RGB_SPACE,
  readColorSpace,
} from '../color/color-spaces';
import {toArray} from '../syntax/objects';
import {createSoftMask} from './forms';
import {withNumbers} from './operands';

const CAPS = ['butt', 'round', 'square'];
const JOINS = ['miter', 'round', 'bevel'];
const BLEND_MODES_BY_NAME = new Map(
  Object.entries(getBlendModeNames({isPrint: false})).map(([mode, name]) => [
    name,
    mode,
  ]),
);

/** Returns an operator that sets `key` of the graphics state to `convert(operand)`. */
export function createSetter(key, convert = (value) => value) {
  return withNumbers(1, ({state}, [value]) => {
    state[key] = convert(value);
  });
}

function setDashes({state}, [lengths, offset]) {
  const isValid =
    Array.isArray(lengths) &&
    lengths.every((length) => length >= 0) &&
    lengths.some((length) => length > 0);
  const dashes = isValid ? lengths.map(Number) : [];
  state.dashes = dashes.length % 2 === 0 ? dashes : [...dashes, ...dashes];
  state.dashOffset = Number.isFinite(offset) ? offset : 0;
}

const LINE_OPERATORS = {
  w: createSetter('lineWidth', Math.abs),
  J: createSetter('cap', (index) => CAPS[index] ?? CAPS[0]),
  j: createSetter('join', (index) => JOINS[index] ?? JOINS[0]),
  M: createSetter('miterLimit', (limit) => Math.max(1, limit)),
  d: setDashes,
};

/** The operator for each entry of a graphics state dictionary. It gets the items of the entry as operands. */
const PARAMETER_OPERATORS = new Map(
  Object.entries({
    LW: LINE_OPERATORS.w,
    LC: LINE_OPERATORS.J,
    LJ: LINE_OPERATORS.j,
    ML: LINE_OPERATORS.M,
    D: setDashes,
    CA: createSetter('strokeAlpha', (alpha) => clampNumber(alpha, 0, 1)),
    ca: createSetter('fillAlpha', (alpha) => clampNumber(alpha, 0, 1)),
    BM({state}, names) {
      state.blendMode =
        names.map((name) => BLEND_MODES_BY_NAME.get(name)).find(Boolean) ??
        'normal';
    },
    SMask(scope, [dictionary]) {
      scope.state.softMask = createSoftMask(scope, dictionary);
    },
    Font({state}, [fontDictionary, fontSize]) {
      Object.assign(state, {fontDictionary, fontSize});
    },
    op({state}, [overprints]) {
      state.overprints = overprints === true;
    },
  }),
);

function createDeviceColorOperator(side, space) {
  return withNumbers(space.initialComponents.length, ({state}, components) => {
    if (!state.isColorFixed)
      state[side] = {space, color: space.toColor(components), pattern: null};
  });
}

function createSpaceOperator(side) {
  return function* setColorSpace({importer, resources, state}, [name]) {
    if (state.isColorFixed) return;
    const space = yield* readColorSpace(importer, name, resources);
    // The initial color of a mix of inks is never painted in practice, and converting it would be reported.
    const isInkMix = space.hasSpotInks && space.initialComponents.length > 1;
    state[side] = {
      space,
      color: isInkMix ? null : space.toColor(space.initialComponents),
      pattern: null,
    };
  };
}

function createColorOperator(side) {
  return function setColor(scope, operands) {
    const {state} = scope;
    if (state.isColorFixed) return;
    const {space} = state[side];
    const components = operands.filter(Number.isFinite);
    state[side] = space.isPattern
      ? {
          space,
          color: space.base?.toColor(components),
          pattern: {
            dictionary: scope.getResource(
              'Pattern',
              operands[operands.length - 1],
            ),
            baseMatrix: scope.baseMatrix,
          },
        }
      : {space, color: space.toColor(components), pattern: null};
  };
}

export const STATE_OPERATORS = {
  ...LINE_OPERATORS,
  q(scope) {
    assertNestingDepth(scope.savedStates.push(scope.state));
    scope.state = {...scope.state};
  },
  Q(scope) {
    scope.state = scope.savedStates.pop() ?? scope.state;
  },
  cm: withNumbers(6, ({state}, matrix) => {
    state.matrix = multiplyMatrices(state.matrix, matrix);
  }),
  gs(scope, [name]) {
    const parameters = scope.getResource('ExtGState', name);
    parameters
      .listKeys()
      .forEach((key) =>
        PARAMETER_OPERATORS.get(key)?.(scope, toArray(parameters.get(key))),
      );
  },
  // It starts a Type 3 glyph that takes the color of its text.
  d1({state}) {
    state.isColorFixed = true;
  },
  g: createDeviceColorOperator('fill', GRAY_SPACE),
  G: createDeviceColorOperator('stroke', GRAY_SPACE),
  rg: createDeviceColorOperator('fill', RGB_SPACE),
  RG: createDeviceColorOperator('stroke', RGB_SPACE),
  k: createDeviceColorOperator('fill', CMYK_SPACE),
  K: createDeviceColorOperator('stroke', CMYK_SPACE),
  cs: createSpaceOperator('fill'),
  CS: createSpaceOperator('stroke'),
  sc: createColorOperator('fill'),
  scn: createColorOperator('fill'),
  SC: createColorOperator('stroke'),
  SCN: createColorOperator('stroke'),
};
