import {createNode} from './path';
import {getDistance, interpolatePoint} from './point';

// Handles count as collinear when the sine of the angle between them is below this.
const SMOOTH_TOLERANCE = 0.02;
// Relative path commands accumulate rounding error before they return to the first node.
const CLOSE_TOLERANCE = 1e-6;

/** Returns the type that the handles of `node` satisfy. */
export function inferNodeType({x, y, inHandle, outHandle}) {
  const inX = x - inHandle.x;
  const inY = y - inHandle.y;
  const outX = outHandle.x - x;
  const outY = outHandle.y - y;
  return Math.abs(inX * outY - inY * outX) <
    SMOOTH_TOLERANCE * (inX * outX + inY * outY)
    ? 'smooth'
    : 'sharp';
}

/** Builds subpaths from the drawing commands of SVG, PDF and fonts. */
export class SubpathBuilder {
  constructor() {
    this.subpaths = [];
    this.subpath = null;
  }

  /** Returns the node that the next segment starts at. After close(), that begins a new subpath. */
  getCurrentNode() {
    if (!this.subpath) this.moveTo(0, 0);
    if (this.subpath.isClosed)
      this.moveTo(this.subpath.nodes[0].x, this.subpath.nodes[0].y);
    return this.subpath.nodes[this.subpath.nodes.length - 1];
  }

  moveTo(x, y) {
    this.subpath = {isClosed: false, nodes: [createNode({x, y})]};
    this.subpaths.push(this.subpath);
    return this;
  }

  lineTo(x, y) {
    this.getCurrentNode();
    this.subpath.nodes.push(createNode({x, y}));
    return this;
  }

  curveTo(x1, y1, x2, y2, x, y) {
    const start = this.getCurrentNode();
    start.outHandle = {x: x1, y: y1};
    start.type = inferNodeType(start);
    this.subpath.nodes.push(createNode({x, y, inHandle: {x: x2, y: y2}}));
    return this;
  }

  /** A `weight` other than 1 gives a conic section, which one cubic curve approximates. */
  quadraticTo(controlX, controlY, x, y, weight = 1) {
    const control = {x: controlX, y: controlY};
    const ratio = (4 * weight) / (3 * (1 + weight));
    const first = interpolatePoint(this.getCurrentNode(), control, ratio);
    const second = interpolatePoint({x, y}, control, ratio);
    return this.curveTo(first.x, first.y, second.x, second.y, x, y);
  }

  /** Closes the subpath. A last node at the position of the first is merged into it. */
  close() {
    if (!this.subpath || this.subpath.isClosed) return this;
    const {nodes} = this.subpath;
    const first = nodes[0];
    if (
      nodes.length > 1 &&
      getDistance(first, nodes[nodes.length - 1]) < CLOSE_TOLERANCE
    ) {
      const last = nodes.pop();
      first.inHandle = {
        x: first.x + (last.inHandle.x - last.x),
        y: first.y + (last.inHandle.y - last.y),
      };
      first.type = inferNodeType(first);
    }
    this.subpath.isClosed = true;
    return this;
  }

  /** Returns the subpaths that have a segment. */
  getSubpaths() {
    return this.subpaths.filter(
      ({isClosed, nodes}) => isClosed || nodes.length > 1,
    );
  }
}
