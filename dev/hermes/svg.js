import {readInputFile, runCheck} from './environment';

import {formatPathData} from '../../lib/formats/svg/export/markup';
import {importDocument} from '../../lib/formats/svg/import/import-svg';
import {findNearestSegment, simplifySubpath} from '../../lib/geometry';

runCheck(async () => {
  const bytes = readInputFile('drawing.svgz');
  const {document} = await importDocument({
    reader: {byteSize: bytes.length, readAll: async () => bytes},
    options: {},
    onProgress() {},
  });
  const [{name, params, payload}] = document.layers.values();
  return {
    name,
    fill: params.fill.color.components,
    pathData: formatPathData(payload.subpaths),
    nearestNodeIndex: findNearestSegment(payload.subpaths, {x: 49, y: 10}, 20)
      .nodeIndex,
    simplifiedNodeCount: simplifySubpath(payload.subpaths[0], 3).nodes.length,
  };
});
