import {assertNestingDepth} from '../../../document';
import {
  createBounds,
  createScale,
  createTranslation,
  intersectBounds,
  multiplyMatrices,
  toRect,
  transformBounds,
} from '../../../geometry';
import {UserError} from '../../../runtime';
import {ERROR_MESSAGES} from './messages';
import {Dictionary, EMPTY_DICTIONARY} from './syntax/objects';

/**
 * Lengths are in points. `matrix` maps PDF coordinates to points from the top left corner.
 * @typedef {{dictionary: Dictionary, resources: Dictionary, width: number, height: number, bleed: number, matrix: Matrix}} PdfPage
 */

const INHERITED_KEYS = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];
const LETTER_BOUNDS = createBounds(0, 0, 612, 792);
// By clockwise quarter turn. Each also turns y downward.
const ORIENTATION_MATRICES = [
  [1, 0, 0, -1, 0, 0],
  [0, 1, 1, 0, 0, 0],
  [-1, 0, 0, 1, 0, 0],
  [0, -1, -1, 0, 0, 0],
];

/** A box counts only within `outerBox`, which is also its default. */
function limitBox(box, outerBox) {
  return (box && intersectBounds(box, outerBox)) ?? outerBox;
}

function describePage(dictionary, inherited) {
  const declaredBox = inherited.getBounds('MediaBox');
  const hasArea =
    declaredBox?.maxX > declaredBox?.minX &&
    declaredBox.maxY > declaredBox.minY;
  const mediaBox = hasArea ? declaredBox : LETTER_BOUNDS;
  const trimBox = limitBox(
    dictionary.getBounds('TrimBox'),
    limitBox(inherited.getBounds('CropBox'), mediaBox),
  );
  const bleedBox = limitBox(
    dictionary.getBounds('BleedBox') ?? trimBox,
    limitBox(inherited.getBounds('CropBox'), mediaBox),
  );
  const unit =
    dictionary.getNumber('UserUnit') > 0 ? dictionary.getNumber('UserUnit') : 1;
  const orientation = multiplyMatrices(
    createScale(unit),
    ORIENTATION_MATRICES[((inherited.getNumber('Rotate') ?? 0) / 90) & 3],
  );
  const {x, y, width, height} = toRect(transformBounds(orientation, trimBox));
  const bleed = Math.max(
    0,
    trimBox.minX - bleedBox.minX,
    trimBox.minY - bleedBox.minY,
    bleedBox.maxX - trimBox.maxX,
    bleedBox.maxY - trimBox.maxY,
  );
  return {
    dictionary,
    resources: inherited.getDictionary('Resources') ?? EMPTY_DICTIONARY,
    width,
    height,
    bleed: unit * bleed,
    matrix: multiplyMatrices(createTranslation(-x, -y), orientation),
  };
}

/** Returns the PdfPages of a file, in order. */
export function listPages(catalog) {
  const pages = [];
  const visitedParents = new Set();
  function visitNode(node, parentValues, depth) {
    assertNestingDepth(depth);
    const inherited = new Dictionary(
      new Map(
        INHERITED_KEYS.map((key) => [
          key,
          node.get(key) ?? parentValues.get(key),
        ]),
      ),
    );
    if (!node.get('Kids')) {
      pages.push(describePage(node, inherited));
      return;
    }
    if (visitedParents.has(node)) throw new UserError(ERROR_MESSAGES.cycle);
    visitedParents.add(node);
    node
      .listDictionaries('Kids')
      .forEach((child) => visitNode(child, inherited, depth + 1));
  }
  catalog
    .listDictionaries('Pages')
    .forEach((root) => visitNode(root, EMPTY_DICTIONARY, 1));
  return pages;
}
