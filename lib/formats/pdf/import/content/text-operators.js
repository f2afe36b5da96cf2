import {
  IDENTITY_MATRIX,
  createTranslation,
  multiplyMatrices,
  uniteBounds,
} from '../../../../geometry';
import {Dictionary} from '../syntax/objects';
import {addClip} from './graphics-state';
import {withNumbers} from './operands';
import {showText} from './show-text';
import {createSetter} from './state-operators';

/** Viewers use it for a font that the resources lack. */
const DEFAULT_FONT = new Dictionary(
  new Map([
    ['BaseFont', 'Helvetica'],
    ['Encoding', 'WinAnsiEncoding'],
  ]),
);

function setTextMatrix(scope, matrix) {
  scope.textMatrix = matrix;
  scope.lineMatrix = matrix;
}

function moveLine(scope, offset) {
  setTextMatrix(
    scope,
    multiplyMatrices(scope.lineMatrix, createTranslation(offset[0], offset[1])),
  );
}

function startNextLine(scope) {
  moveLine(scope, [0, -scope.state.leading]);
}

function showOnNextLine(scope, operands) {
  startNextLine(scope);
  return showText(scope, operands.slice(-1));
}

export const TEXT_OPERATORS = {
  BT: (scope) => setTextMatrix(scope, IDENTITY_MATRIX),
  ET(scope) {
    const textItems = scope.clipTextItems.splice(0);
    if (textItems.length > 0)
      addClip(scope.state, {
        textItems,
        isRectangle: false,
        bounds: textItems.map(({bounds}) => bounds).reduce(uniteBounds),
      });
  },
  Tc: createSetter('characterSpacing'),
  Tw: createSetter('wordSpacing'),
  Tz: createSetter('horizontalScale', (percentage) => percentage / 100),
  TL: createSetter('leading'),
  Ts: createSetter('rise'),
  Tr: createSetter('renderMode'),
  Tf({state, resources}, [name, size]) {
    state.fontDictionary =
      resources.getDictionary('Font')?.getDictionary(name) ?? DEFAULT_FONT;
    state.fontSize = Number(size);
  },
  Tm: withNumbers(6, setTextMatrix),
  Td: withNumbers(2, moveLine),
  TD: withNumbers(2, (scope, offset) => {
    scope.state.leading = -offset[1];
    moveLine(scope, offset);
  }),
  'T*': startNextLine,
  Tj: (scope, operands) => showText(scope, operands.slice(-1)),
  TJ: (scope, [elements]) =>
    showText(scope, Array.isArray(elements) ? elements : []),
  "'": showOnNextLine,
  '"': (scope, operands) => {
    scope.state.wordSpacing = Number(operands[0]) || 0;
    scope.state.characterSpacing = Number(operands[1]) || 0;
    return showOnNextLine(scope, operands);
  },
};
