import {gzipSync} from 'node:zlib';

import {runOnHermes} from './support/hermes';

it('imports a compressed SVG with a style sheet and edits its path on Hermes', () => {
  const text =
    '<svg width="60" height="60"><style>svg > .a{fill:red}</style><path id="Café" class="a" d="m0 30c10-10 20-15 30-15s20 5 30 15"/></svg>';

  expect(runOnHermes('svg', {'drawing.svgz': gzipSync(text)})).toEqual({
    name: 'Café',
    fill: [1, 0, 0],
    pathData: 'M0 30C10 20 20 15 30 15C40 15 50 20 60 30',
    nearestNodeIndex: 1,
    simplifiedNodeCount: 2,
  });
});
