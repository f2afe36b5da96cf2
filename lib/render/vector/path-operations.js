import {getStrokeAlignment} from '../../document';
import {
  containsBounds,
  getSegmentPoint,
  getSignedArea,
  getSubpathsBounds,
  reverseSubpath,
} from '../../geometry';
import {UserError} from '../../runtime';
import {PathOp, createSkiaPath, readSkiaPath, runInScope} from '../skia';
import {STROKE_CAPS, STROKE_JOINS} from './paints';

const PATH_OPERATIONS = {
  union: PathOp.Union,
  subtract: PathOp.Difference,
  intersect: PathOp.Intersect,
  exclude: PathOp.XOR,
};
// Skia approximates the outline of a stroke closely enough for this magnification.
const STROKE_PRECISION = 4;

/**
 * Reads the result of a path operation, whose contours do not cross and follow the even-odd rule.
 * Holes are turned against the contours around them, so that either fill rule gives the same area.
 */
function readOrientedSubpaths(Skia, scope, path) {
  const contours = readSkiaPath(path).map((subpath) => ({
    subpath,
    bounds: getSubpathsBounds([subpath]),
    path: scope.add(createSkiaPath(Skia, [subpath])),
  }));
  return contours.map(({subpath, bounds}) => {
    const [first, second = first] = subpath.nodes;
    const {x, y} = getSegmentPoint(first, second, 0.4);
    const depth = contours.filter(
      (other) =>
        other.subpath !== subpath &&
        containsBounds(other.bounds, bounds) &&
        other.path.contains(x, y),
    ).length;
    const isHole = depth % 2 === 1;
    const isClockwise = getSignedArea(subpath) > 0;
    return isHole === isClockwise ? reverseSubpath(subpath) : subpath;
  });
}

/** Combines `{subpaths, fillRule}` operands from first to last. Either fill rule draws the result. */
export function combineSubpaths(Skia, operation, operands) {
  if (operands.length === 0) return [];
  return runInScope((scope) => {
    const applyOperation = (first, second, pathOperation) => {
      const path = scope.add(
        Skia.Path.MakeFromOp(first, second, pathOperation),
      );
      if (!path)
        throw new UserError(
          'These shapes could not be combined. Move one slightly and try again.',
        );
      return path;
    };
    const paths = operands.map(({subpaths, fillRule}) =>
      scope.add(createSkiaPath(Skia, subpaths, fillRule)),
    );
    const result =
      paths.length === 1
        ? applyOperation(
            paths[0],
            scope.add(createSkiaPath(Skia, [])),
            PathOp.Union,
          )
        : paths.reduce((first, second) =>
            applyOperation(first, second, PATH_OPERATIONS[operation]),
          );
    return readOrientedSubpaths(Skia, scope, result);
  });
}

/** Skia dashes a path with one dash and one gap, so each dash of the pattern is a separate path. */
function splitIntoDashes(Skia, scope, path, {dashes, dashOffset}) {
  if (dashes.length === 0) return [path];
  const period = dashes.reduce((sum, length) => sum + length);
  const paths = [];
  for (let index = 0, start = 0; index < dashes.length; index += 2) {
    paths.push(
      scope.add(
        Skia.Path.Dash(
          path,
          dashes[index],
          period - dashes[index],
          dashOffset - start,
        ),
      ),
    );
    start += dashes[index] + dashes[index + 1];
  }
  return paths.filter(Boolean);
}

/** Returns the outline of the area that `stroke` covers. */
export function outlineStroke(Skia, {subpaths, fillRule, stroke}) {
  const options = {
    width: stroke.width,
    miter_limit: stroke.miterLimit,
    cap: STROKE_CAPS[stroke.cap],
    join: STROKE_JOINS[stroke.join],
    precision: STROKE_PRECISION,
  };
  const alignment = getStrokeAlignment(stroke, subpaths);
  if (alignment !== 'center') options.width *= 2;
  const outline = {
    subpaths: runInScope((scope) =>
      splitIntoDashes(
        Skia,
        scope,
        scope.add(createSkiaPath(Skia, subpaths)),
        stroke,
      )
        .map((path) => scope.add(Skia.Path.Stroke(path, options)))
        .filter(Boolean)
        .flatMap(readSkiaPath),
    ),
  };
  return alignment === 'center'
    ? combineSubpaths(Skia, 'union', [outline])
    : combineSubpaths(Skia, alignment === 'inside' ? 'intersect' : 'subtract', [
        outline,
        {subpaths, fillRule},
      ]);
}
