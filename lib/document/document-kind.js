const KINDS_BY_LAYER_TYPE = {
  pixel: 'sketch',
  image: 'photo',
  'ai-result': 'photo',
  vector: 'vector',
  text: 'layout',
};

/** Derives the type badge of a document from its layer types and page count. */
export function getDocumentKind(document) {
  if (document.pages.length > 1) {
    return 'layout';
  }
  const kinds = new Set();
  document.layers.forEach((layer) => {
    if (!layer.maskSettings && KINDS_BY_LAYER_TYPE[layer.type]) {
      kinds.add(KINDS_BY_LAYER_TYPE[layer.type]);
    }
  });
  return kinds.size > 1 ? 'mixed' : ([...kinds][0] ?? 'sketch');
}
