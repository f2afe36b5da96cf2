import {createPixelLayer} from '../../lib/document';
import {createRectangleLayer, createTestDocument} from '../support/documents';
import {openTestEditor} from '../support/editor';

it.each([
  ['a sketch', createPixelLayer(), null, 'sketch'],
  ['imported pixel layers', createPixelLayer(), 'source', 'photo'],
  [
    'an imported drawing',
    createRectangleLayer({color: [0, 0, 0]}),
    'source',
    'vector',
  ],
])(
  'chooses the studio for %s',
  async (name, layer, sourceAssetId, expected) => {
    const editor = await openTestEditor(
      createTestDocument([layer], {sourceAssetId}),
    );

    expect(editor.store.getState().studio.id).toBe(expected);
  },
);
