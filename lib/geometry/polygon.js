/** Uses the non-zero rule, so that a lasso which overlaps itself has no hole. */
export function isInsidePolygon(polygon, {x, y}) {
  let winding = 0;
  polygon.forEach((end, index) => {
    const start = polygon[(index + polygon.length - 1) % polygon.length];
    if (
      start.y > y !== end.y > y &&
      x < start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y)
    ) {
      winding += Math.sign(end.y - start.y);
    }
  });
  return winding !== 0;
}

export function getDistanceToPolyline(points, {x, y}) {
  return points.reduce((distance, end, index) => {
    const start = points[Math.max(0, index - 1)];
    const dx = end.x - start.x;
    const dy = end.y - start.y;
    const t = Math.max(
      0,
      Math.min(
        1,
        ((x - start.x) * dx + (y - start.y) * dy) / (dx * dx + dy * dy || 1),
      ),
    );
    return Math.min(
      distance,
      Math.hypot(start.x + t * dx - x, start.y + t * dy - y),
    );
  }, Infinity);
}
