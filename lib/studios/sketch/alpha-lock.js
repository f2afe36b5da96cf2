export function setAlphaLock(editor, layer, isAlphaLocked) {
  editor.execute('Alpha lock', (draft) =>
    Object.assign(draft.layers.get(layer.id).params, {isAlphaLocked}),
  );
}

export function getAlphaLockMenuItems(editor, layers) {
  const [layer] = layers;
  if (layers.length !== 1 || layer.type !== 'pixel') return [];
  const {isAlphaLocked} = layer.params;
  return [
    {
      label: isAlphaLocked ? 'Turn off alpha lock' : 'Alpha lock',
      icon: 'checkerboard',
      onPress: () => setAlphaLock(editor, layer, !isAlphaLocked),
    },
  ];
}
