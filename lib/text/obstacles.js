/**
 * What text wraps around, in frame coordinates. With `blocksLine`, no text is set beside it.
 * @typedef {{polygons: Point[][], bounds: Bounds, offset: number, blocksLine: boolean}} Obstacle
 */

/** Returns the horizontal extent of the edges of `polygons` between `minY` and `maxY`. */
function getBandExtent(polygons, minY, maxY) {
  const extent = {minX: Infinity, maxX: -Infinity};
  polygons.forEach((points) =>
    points.forEach((start, index) => {
      const end = points[(index + 1) % points.length];
      if (Math.max(start.y, end.y) < minY || Math.min(start.y, end.y) > maxY)
        return;
      [start, end].forEach((point) => {
        const y = Math.min(maxY, Math.max(minY, point.y));
        const x =
          y === point.y
            ? point.x
            : start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y);
        extent.minX = Math.min(extent.minX, x);
        extent.maxX = Math.max(extent.maxX, x);
      });
    }),
  );
  return extent;
}

/**
 * Returns the parts `{minX, maxX}` of `column` that are free between `minY` and `maxY`, left to
 * right. If nothing is in the way, the only part is `column` itself.
 */
export function getFreeSpans(column, obstacles, {minY, maxY, minWidth}) {
  return obstacles.reduce(
    (spans, {polygons, bounds, offset, blocksLine}) => {
      if (bounds.maxY + offset <= minY || bounds.minY - offset >= maxY)
        return spans;
      const extent = getBandExtent(polygons, minY - offset, maxY + offset);
      const minX = extent.minX - offset;
      const maxX = extent.maxX + offset;
      if (blocksLine && minX < column.maxX && maxX > column.minX) return [];
      return spans.flatMap((span) =>
        minX >= span.maxX || maxX <= span.minX
          ? [span]
          : [
              {minX: span.minX, maxX: minX},
              {minX: maxX, maxX: span.maxX},
            ].filter((part) => part.maxX - part.minX >= minWidth),
      );
    },
    [column],
  );
}
