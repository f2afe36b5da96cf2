import {forEachSegment, isStraightSegment} from '../../geometry';
import {FillType} from './enums';

export function createSkiaPath(Skia, subpaths, fillRule = 'nonzero') {
  const builder = Skia.PathBuilder.Make();
  if (fillRule === 'evenodd') {
    builder.setFillType(FillType.EvenOdd);
  }
  subpaths
    .filter(({nodes}) => nodes.length > 0)
    .forEach((subpath) => {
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
    });
  const path = builder.build();
  builder.dispose();
  return path;
}
