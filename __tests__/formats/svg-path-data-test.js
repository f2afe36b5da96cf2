import {formatPathData} from '../../lib/formats/svg/export/markup';
import {parsePathData} from '../../lib/formats/svg/import/path-data';

it.each([
  ['implicit lines', 'm1 1 2 0 0 2', 'M1 1L3 1L3 3'],
  ['numbers without separators', 'M.5.5l1e1-2', 'M0.5 0.5L10.5 -1.5'],
  ['a move after a closed subpath', 'M1 1h4v4zm1 0v2', 'M1 1L5 1L5 5ZM2 1L2 3'],
  [
    'a smooth cubic curve',
    'M0 0C0 1 1 2 2 2s2-1 2-2',
    'M0 0C0 1 1 2 2 2C3 2 4 1 4 0',
  ],
  [
    'a smooth quadratic curve',
    'M0 0Q3 3 6 0t6 0',
    'M0 0C2 2 4 2 6 0C8 -2 10 -2 12 0',
  ],
  [
    'an arc whose flags have no separator',
    'M0 0a10 10 0 0110 10',
    'M0 0C5.52285 0 10 4.47715 10 10',
  ],
  ['data up to a missing value', 'M0 0L1 1 2L3 3', 'M0 0L1 1'],
  ['data up to an unknown command', 'M0 0L1 1X2 2', 'M0 0L1 1'],
  ['nothing without a first move', 'L1 1 2 2', ''],
])('reads %s', (name, text, expected) => {
  expect(formatPathData(parsePathData(text))).toBe(expected);
});
