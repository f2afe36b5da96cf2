import {
  createPixelLayer,
  createUniqueLayerName,
  deriveTextLayerName,
} from '../../lib/document';
import {createTestDocument} from '../support/documents';

it.each([
  ['  Five\tdays ', 'Five days'],
  [
    'The path leaves the harbour behind the old net store',
    'The path leaves the harbour…',
  ],
  ['🌊'.repeat(40), `${'🌊'.repeat(32)}…`],
  [' ', 'Text'],
])('names a layer after the text %j', (text, expected) => {
  expect(deriveTextLayerName(text)).toBe(expected);
});

it('numbers a layer name that is in use', () => {
  const document = createTestDocument(
    ['Paint', 'Paint 2'].map((name) => createPixelLayer({name})),
  );

  expect(createUniqueLayerName(document, 'Paint')).toBe('Paint 3');
});
