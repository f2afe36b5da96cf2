import {runOnHermes} from './support/hermes';

it('edits, undoes, encodes and decodes a document on Hermes', () => {
  expect(runOnHermes('document')).toEqual({
    name: 'Café ✏️',
    pageCount: 1,
    pressures: [0.25, 0.75],
    decodedText: 'é',
  });
});
