import {parseLength} from '../../lib/geometry';

const UNITS = {unit: 'mm', dpi: 254};

it.each([
  ['12,5', 125],
  ['12.5 mm', 125],
  ['0.5in', 127],
  [' 2 CM ', 200],
  ['1"', 254],
  ['72pt', 254],
  ['1 920 px', 1920],
  ['−3', -30],
  ['0,125', 1.25],
])('parses the length %j as %d px', (text, pixels) => {
  expect(parseLength(text, UNITS)).toBeCloseTo(pixels);
});

it.each(['', 'wide', '1.2.3', '12 feet', '1e9', '1,920'])(
  'rejects the length %j',
  (text) => {
    expect(parseLength(text, UNITS)).toBeNaN();
  },
);
