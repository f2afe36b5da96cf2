const WRITE_METHODS = [
  'makeDirectory',
  'remove',
  'move',
  'writeAscii',
  'appendAscii',
];

/**
 * Fails every write from step `stepIndex` on. The first failing write stores `storedShare` of its
 * text. Returns a function that makes writes work again.
 */
export function failWritesFrom(fileSystem, stepIndex, storedShare = 0.5) {
  const originalMethods = {...fileSystem};
  let stepCount = 0;
  WRITE_METHODS.forEach((name) => {
    fileSystem[name] = async (path, argument) => {
      stepCount += 1;
      if (stepCount <= stepIndex) return originalMethods[name](path, argument);
      if (stepCount === stepIndex + 1 && name.endsWith('Ascii'))
        await originalMethods[name](
          path,
          argument.slice(0, argument.length * storedShare),
        );
      throw new Error('ENOSPC');
    };
  });
  return () => Object.assign(fileSystem, originalMethods);
}
