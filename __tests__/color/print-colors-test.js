import fc from 'fast-check';

import {
  createNodeServices,
  loadBundledAsset,
} from '../../dev/stand-ins/node-services';
import {
  RGB_SPACES,
  findPrintableColor,
  getInkCoverage,
  loadColorTransforms,
  parseColor,
  writeDisplayProfile,
} from '../../lib/color';
import {
  applyRecipes,
  createSolidPaint,
  deleteSwatch,
  getParagraphs,
  updateSwatch,
} from '../../lib/document';
import {bakeProofTable} from '../../lib/render';
import {UserError, runTaskSync} from '../../lib/runtime';
import {importPressProfile, listPressProfileOptions} from '../../lib/storage';
import {
  createPickedFile,
  createRectangleLayer,
  createTestDocument,
} from '../support/documents';
import {createInkColor} from '../support/exporting';
import {getMaxDifference} from '../support/pixels';
import {renderCenterPixel} from '../support/rendering';
import {createTextDocument} from '../support/text';

let colorTransforms;

beforeAll(async () => {
  colorTransforms = await loadColorTransforms(loadBundledAsset);
});

describe('printable colors', () => {
  it.each(['#ffffff', '#000000', '#808080', '#247ba0'])('accepts %s', (hex) => {
    expect(findPrintableColor(parseColor(hex), colorTransforms)).toBeNull();
  });

  it.each(['#ff0000', '#ff8000', '#0000ff', '#00ffff'])('flags %s', (hex) => {
    expect(findPrintableColor(parseColor(hex), colorTransforms).cause).toBe(
      'gamut',
    );
  });

  it('offers the inks that LittleCMS gives for a green that is out of gamut', () => {
    const {cause, color} = findPrintableColor(
      parseColor('#00ff00'),
      colorTransforms,
    );

    expect(cause).toBe('gamut');
    expect(
      getMaxDifference(color.components, [0.54, 0.0, 0.93, 0.0]),
    ).toBeLessThan(0.02);
  });

  it('offers a color within the ink limit for 400% of ink', () => {
    const {color} = findPrintableColor(
      createInkColor(100, 100, 100, 100),
      colorTransforms,
    );

    expect(getInkCoverage(color.components)).toBeLessThanOrEqual(300);
  });
});

describe('proof', () => {
  const GRAY = Float32Array.of(0.5, 0.5, 0.5, 1);
  let table;

  beforeAll(() => {
    table = runTaskSync(bakeProofTable(colorTransforms));
  });

  it.each([
    [
      'dulls a green as LittleCMS does',
      [0, 255, 0],
      {showsPrintColors: true},
      [135, 189, 53],
    ],
    [
      'marks a green that is out of gamut',
      [0, 255, 0],
      {showsPrintColors: false, warningColor: GRAY},
      [128, 128, 128],
    ],
    [
      'leaves a printable blue alone',
      [36, 123, 160],
      {showsPrintColors: true, warningColor: GRAY},
      [36, 123, 160],
    ],
  ])('%s', async (_, color, settings, expectedColor) => {
    const pixel = await renderCenterPixel(
      createTestDocument([createRectangleLayer({color})]),
      {proof: {table, ...settings}},
    );

    expect(getMaxDifference(expectedColor, pixel)).toBeLessThan(5);
  });

  it.each([
    [100, 0, 0, 0],
    [0, 100, 0, 0],
    [0, 0, 100, 0],
    [0, 0, 0, 100],
    [100, 0, 100, 0],
    [100, 100, 0, 0],
    [0, 100, 100, 0],
  ])('does not mark the inks %d/%d/%d/%d', async (...inks) => {
    const document = createTestDocument([
      createRectangleLayer({fill: createSolidPaint(createInkColor(...inks))}),
    ]);

    const pixel = await renderCenterPixel(document, {
      proof: {table, showsPrintColors: false, warningColor: GRAY},
    });

    expect(pixel).toEqual(await renderCenterPixel(document));
  });
});

describe('swatches', () => {
  const swatches = new Map([
    [
      'brand',
      {
        id: 'brand',
        name: 'Brand',
        color: createInkColor(100, 0, 60, 0),
        isSpot: true,
      },
    ],
  ]);
  const tint = {swatchId: 'brand', tint: 0.5, alpha: 1};

  it('recolors a tint when its swatch is edited', async () => {
    const original = createTestDocument(
      [createRectangleLayer({fill: createSolidPaint(tint)})],
      {swatches},
    );

    const {document} = applyRecipes(original, [
      (draft) =>
        updateSwatch(draft, {swatchId: 'brand', color: parseColor('#ff0101')}),
    ]);

    expect(await renderCenterPixel(document)).toEqual([255, 128, 128, 255]);
  });

  it('keeps the color of text when its swatch is deleted', () => {
    const original = createTextDocument(
      [{text: 'Text', format: {color: tint}}],
      [{}],
      {swatches},
    );

    const {document} = applyRecipes(original, [
      (draft) => deleteSwatch(draft, {swatchId: 'brand'}),
    ]);

    expect(
      getParagraphs(document.stories.get('story'))[0].format.color,
    ).toEqual(createInkColor(50, 0, 30, 0));
  });
});

describe("a printer's profile", () => {
  it('is listed once under its description', async () => {
    const services = await createNodeServices();
    const file = createPickedFile(
      'Press.icc',
      await loadBundledAsset('profiles/cmyk.icm'),
    );

    await importPressProfile(services, file);
    await importPressProfile(services, file);

    expect(listPressProfileOptions(services).slice(2)).toMatchObject([
      {label: 'Chemical proof'},
    ]);
  });

  it('is refused if it is for RGB', async () => {
    const file = createPickedFile(
      'Screen.icc',
      writeDisplayProfile(RGB_SPACES.displayP3),
    );

    await expect(
      importPressProfile(await createNodeServices(), file),
    ).rejects.toThrow('not a profile for CMYK printing');
  });

  it('is imported or cleanly refused when it is damaged', async () => {
    const bytes = await loadBundledAsset('profiles/cmyk.icm');
    async function importDamagedProfile(offset, value, isTruncated) {
      const damagedBytes = isTruncated
        ? bytes.slice(0, offset * 1000)
        : Object.assign(bytes.slice(), {[offset]: value});
      const result = await importPressProfile(
        await createNodeServices(),
        createPickedFile('Press.icc', damagedBytes),
      ).catch((error) => error);
      expect(typeof result === 'string' || result instanceof UserError).toBe(
        true,
      );
    }

    await fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.nat(700)),
        fc.nat(255),
        fc.boolean(),
        importDamagedProfile,
      ),
      {seed: 1, numRuns: 30},
    );
  });
});
