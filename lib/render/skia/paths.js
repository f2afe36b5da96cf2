import {
  SubpathBuilder,
  forEachSegment,
  isStraightSegment,
} from '../../geometry';
import {FillType, PathVerb} from './enums';

/** Returns the path of the commands that `addCommands(builder)` adds. */
export function buildSkiaPath(Skia, fillRule, addCommands) {
  const builder = Skia.PathBuilder.Make();
  addCommands(builder);
  if (fillRule === 'evenodd') {
    builder.setFillType(FillType.EvenOdd);
  }
  const path = builder.build();
  builder.dispose();
  return path;
}

function addSubpath(builder, subpath) {
  if (subpath.nodes.length === 0) return;
  builder.moveTo(subpath.nodes[0].x, subpath.nodes[0].y);
  forEachSegment(subpath, (start, end) => {
    if (isStraightSegment(start, end)) {
      builder.lineTo(end.x, end.y);
    } else {
      builder.cubicTo(
        start.outHandle.x,
        start.outHandle.y,
        end.inHandle.x,
        end.inHandle.y,
        end.x,
        end.y,
      );
    }
  });
  if (subpath.isClosed) {
    builder.close();
  }
}

export function createSkiaPath(Skia, subpaths, fillRule = 'nonzero') {
  return buildSkiaPath(Skia, fillRule, (builder) =>
    subpaths.forEach((subpath) => addSubpath(builder, subpath)),
  );
}

const BUILDER_METHODS = {
  [PathVerb.Move]: 'moveTo',
  [PathVerb.Line]: 'lineTo',
  [PathVerb.Quad]: 'quadraticTo',
  [PathVerb.Conic]: 'quadraticTo',
  [PathVerb.Cubic]: 'curveTo',
  [PathVerb.Close]: 'close',
};

export function readSkiaPath(path) {
  const builder = new SubpathBuilder();
  path
    .toCmds()
    .forEach(([verb, ...values]) => builder[BUILDER_METHODS[verb]](...values));
  return builder.getSubpaths();
}
