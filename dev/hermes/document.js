import {runCheck} from './environment';

import {
  DocumentHistory,
  appendOperation,
  createDocument,
  createPixelLayer,
  getStrokePoints,
  insertLayers,
  insertPage,
  packStrokePoints,
} from '../../lib/document';
import {decodeValue, encodeValue} from '../../lib/storage';

runCheck(() => {
  const history = new DocumentHistory(
    createDocument({name: 'Café ✏️', width: 100, height: 100}),
  );
  const layer = createPixelLayer();
  const operation = {
    id: 'stroke',
    samples: packStrokePoints([{pressure: 0.25}, {pressure: 0.75}]),
  };
  history.execute(
    'Paint',
    (draft) =>
      insertLayers(draft, {
        layers: [layer],
        position: {pageId: draft.pages[0].id},
      }),
    (draft) => appendOperation(draft, {layerId: layer.id, operation}),
  );
  history.execute('Add page', (draft) => insertPage(draft, {pageIndex: 0}));
  history.undo();

  const {name, pages, layers} = decodeValue(encodeValue(history.document));
  return {
    name,
    pageCount: pages.length,
    pressures: getStrokePoints(
      layers.get(layer.id).payload.operations.get('stroke'),
    ).map(({pressure}) => pressure),
    decodedText: new TextDecoder().decode(Uint8Array.of(0xc3, 0xa9)),
  };
});
