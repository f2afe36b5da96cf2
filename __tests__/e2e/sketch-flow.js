import {decodeImageFile, expect, test} from './support/deckle';

for (const [inputName, dragMethod] of [
  ['pen', 'dragPen'],
  ['finger', 'dragFinger'],
]) {
  test(`a drawing is sketched, inked, filled, erased and recolored by ${inputName}`, async ({
    deckle,
    page,
  }) => {
    await deckle.createDocument();
    const dragThrough = async (...offsets) =>
      deckle.pointer[dragMethod](
        ...(await Promise.all(
          offsets.map((offset) => deckle.getCanvasPoint(...offset)),
        )),
      );
    async function chooseBrush(name) {
      await deckle.pressButton('Brushes');
      await page.getByRole('radio', {name, exact: true}).click();
      await deckle.pressButton('Close');
    }

    await chooseBrush('HB pencil');
    await dragThrough([-120, -140], [120, -140]);
    await deckle.pressButton('Layers');
    await deckle.chooseMenuItem('Add layer', 'Paint layer');
    await deckle.pressButton('Close');
    await chooseBrush('Ink');
    await dragThrough([-80, 60], [0, -90], [80, 60], [-80, 60]);
    await dragThrough([-130, -40], [-130, 40]);

    await deckle.pressButton('Fill');
    await deckle.chooseColor('Fill color', '#70c1b3');
    await dragThrough([0, 0]);
    await expect
      .poll(async () => deckle.readScreenPixel(await deckle.getCanvasPoint()))
      .toEqual([112, 193, 179]);
    await deckle.pressButton('Eraser');
    await dragThrough([-20, 0], [20, 0]);
    await deckle.pressButton('Select strokes');
    await dragThrough([-160, -90], [-100, -90], [-100, 110], [-160, 110]);
    await deckle.chooseColor('Stroke color', '#ff1654');

    const {getPixel} = await decodeImageFile(await deckle.exportFile('PNG'));
    const middleRow = Array.from({length: 1080}, (value, x) =>
      getPixel(x, 540).join(),
    );
    expect(middleRow).toEqual(
      expect.arrayContaining([
        '255,22,84,255',
        '51,51,51,255',
        '112,193,179,255',
      ]),
    );
    expect(getPixel(540, 540)[3]).toBe(0);
    expect(await deckle.readStoredLayers()).toHaveLength(2);
  });
}
