const HEAVY_PACKAGES = [
  '@libpdf/core',
  'ag-psd',
  'css-tree',
  'fontkit',
  'saxes',
  'utif2',
];

it('starts without loading the libraries of fonts and file formats', () => {
  const loadedPackages = [];
  HEAVY_PACKAGES.forEach((name) =>
    jest.doMock(name, () => {
      loadedPackages.push(name);
      return jest.requireActual(name);
    }),
  );

  jest.requireActual('../../App');

  expect(loadedPackages).toEqual([]);
});
