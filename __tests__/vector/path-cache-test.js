import {createNodeGraphics} from '../../dev/stand-ins/node-graphics';
import {parsePathData} from '../../lib/formats/svg/import/path-data';
import {createNode, replaceSubpath} from '../../lib/geometry';
import {getCachedSkiaPath, readSkiaPath, runInScope} from '../../lib/render';
import {createRange, createResourceRegistry} from '../../lib/runtime';

/** Chunks are connected by segments of length 0, which draw nothing. */
function getOutline(subpaths) {
  return subpaths.map(({isClosed, nodes}) => ({
    isClosed,
    points: [...new Set(nodes.map(({x, y}) => `${x} ${y}`))],
  }));
}

it('keeps the outline of a long path through edits at its start, middle and end', async () => {
  const context = {
    ...(await createNodeGraphics()),
    ...createResourceRegistry(),
  };
  let subpaths = parsePathData(
    `M0 0L9 9M${createRange(0, 700).map((index) => `${index} ${index % 7}`)}ZM5 5L6 9L9 6Z`,
  );

  [0, 64, 350, 350, 699].forEach((nodeIndex, editIndex) => {
    const nodes = [...subpaths[1].nodes];
    nodes[nodeIndex] = createNode({x: editIndex, y: 100});
    subpaths = replaceSubpath(subpaths, 1, {isClosed: true, nodes});

    const drawnSubpaths = runInScope((scope) =>
      readSkiaPath(getCachedSkiaPath(context, scope, {subpaths})),
    );

    expect(getOutline(drawnSubpaths)).toEqual(getOutline(subpaths));
  });
});
