/** A flow network for Dinic's algorithm. Edge `index ^ 1` is the reverse of edge `index`. */
export class FlowGraph {
  constructor(nodeCount) {
    this.source = nodeCount;
    this.sink = nodeCount + 1;
    this.edgesByNode = Array.from({length: nodeCount + 2}, () => []);
    this.targets = [];
    this.capacities = [];
  }

  addEdge(start, end, capacity, reverseCapacity = capacity) {
    this.edgesByNode[start].push(this.targets.length);
    this.edgesByNode[end].push(this.targets.length + 1);
    this.targets.push(end, start);
    this.capacities.push(capacity, reverseCapacity);
  }

  /** A positive `preference` is the cost of leaving `node` out of the source's side. */
  addPreference(node, preference) {
    if (preference > 0) this.addEdge(this.source, node, preference, 0);
    else this.addEdge(node, this.sink, -preference, 0);
  }

  /** Returns each node's number of unsaturated edges from the source, or -1. */
  computeLevels() {
    const {edgesByNode, targets, capacities} = this;
    const levels = new Int32Array(edgesByNode.length).fill(-1);
    const queue = [this.source];
    levels[this.source] = 0;
    for (const node of queue) {
      const edges = edgesByNode[node];
      for (let index = 0; index < edges.length; index += 1) {
        const target = targets[edges[index]];
        if (levels[target] < 0 && capacities[edges[index]] > 1e-9) {
          levels[target] = levels[node] + 1;
          queue.push(target);
        }
      }
    }
    return levels;
  }

  /** Pushes up to `limit` from `node` to the sink along rising levels, and returns the amount. */
  pushFlow(node, limit, levels, cursors) {
    if (node === this.sink) return limit;
    const {capacities, targets} = this;
    const edges = this.edgesByNode[node];
    let remaining = limit;
    for (; cursors[node] < edges.length; cursors[node] += 1) {
      const edge = edges[cursors[node]];
      if (
        capacities[edge] > 1e-9 &&
        levels[targets[edge]] === levels[node] + 1
      ) {
        const flow = this.pushFlow(
          targets[edge],
          Math.min(remaining, capacities[edge]),
          levels,
          cursors,
        );
        capacities[edge] -= flow;
        capacities[edge ^ 1] += flow;
        remaining -= flow;
        if (remaining <= 0) break;
      }
    }
    return limit - remaining;
  }

  /** A task that returns whether each node is on the source's side of a minimum cut. */
  *findMinimumCut() {
    let levels = this.computeLevels();
    while (levels[this.sink] >= 0) {
      this.pushFlow(
        this.source,
        Number.MAX_SAFE_INTEGER,
        levels,
        new Int32Array(levels.length),
      );
      levels = this.computeLevels();
      yield;
    }
    return Array.from(levels.subarray(0, this.source), (level) => level >= 0);
  }
}
