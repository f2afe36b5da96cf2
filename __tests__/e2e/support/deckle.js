import {readFile} from 'node:fs/promises';

import {test as baseTest, expect} from '@playwright/test';

import {createMemoryFileSystem} from '../../../dev/stand-ins/file-system';
import {createKeyValueStore} from '../../../dev/stand-ins/key-value-store';
import {DocumentRepository} from '../../../lib/storage';
import {decodeImageFile} from './images';
import {createPointer} from './pointer';

/** Runs in the page. Returns the snapshots, journals and payloads that the preview has stored. */
async function readStoredEntries() {
  const waitForResult = (request) =>
    new Promise((resolve) => {
      request.onsuccess = () => resolve(request.result);
    });
  const database = await waitForResult(indexedDB.open('deckle'));
  const entries = await waitForResult(
    database.transaction('entries').objectStore('entries').getAll(),
  );
  database.close();
  const textEntries = entries.filter(
    ({path}) => !/\/(assets|cache)\/|\.png$|^temporary/.test(path),
  );
  return Promise.all(
    textEntries.map(async ({path, chunks}) => [
      path,
      chunks && (await new Blob(chunks).text()),
    ]),
  );
}

/** The steps that many flows share. */
export class DecklePage {
  constructor(page, pointer) {
    this.page = page;
    this.pointer = pointer;
  }

  getButton(name) {
    return this.page.getByRole('button', {name, exact: true});
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  selectTab(name) {
    return this.page.getByRole('tab', {name, exact: true}).click();
  }

  async chooseMenuItem(buttonName, itemName) {
    await this.pressButton(buttonName);
    await this.page
      .getByRole('menuitem', {name: itemName, exact: true})
      .click();
  }

  /** Types into a field and leaves it, which commits the value. */
  async fillField(name, text) {
    const field = this.page.getByRole('textbox', {name, exact: true});
    await field.fill(text);
    await field.blur();
  }

  async chooseColor(buttonName, hex) {
    await this.pressButton(buttonName);
    await this.fillField('Hex color', hex);
    await this.pressButton('Done');
  }

  async typeStoryText(text) {
    await expect(this.page.getByLabel('Story text')).toBeFocused();
    await this.page.keyboard.insertText(text);
  }

  async createDocument({
    name = 'Untitled',
    preset = 'square',
    pageCount = 1,
    facingPages = false,
  } = {}) {
    await this.pressButton('New');
    await this.fillField('Name', name);
    await this.page.getByLabel('Preset').selectOption(preset);
    await this.fillField('Page count', String(pageCount));
    if (facingPages)
      await this.page.getByRole('switch', {name: 'Facing pages'}).click();
    await this.pressButton('Create');
    await this.waitForEditor();
  }

  /** `file` is a path or `{name, mimeType, buffer}`. `openPicker` presses what opens the picker. */
  async pickFile(file, openPicker) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      openPicker(),
    ]);
    await fileChooser.setFiles(file);
  }

  async importFile(file) {
    await this.pressButton('Import');
    await this.pickFile(file, () => this.pressButton('Choose a file'));
  }

  waitForEditor() {
    return this.page.getByTestId('canvas').locator('canvas').waitFor();
  }

  /** Returns the page point at an offset from the center of the canvas. */
  async getCanvasPoint(offsetX = 0, offsetY = 0) {
    const {x, y, width, height} = await this.page
      .getByTestId('canvas')
      .boundingBox();
    return {x: x + width / 2 + offsetX, y: y + height / 2 + offsetY};
  }

  /** Returns `[red, green, blue]` of the screen at a page point. */
  async readScreenPixel(point) {
    const image = await decodeImageFile(
      await this.page.screenshot({clip: {...point, width: 1, height: 1}}),
    );
    return image.getPixel(0, 0).slice(0, 3);
  }

  /** Loads a document as the app would after a crash. The default is the most recent one. */
  async readStoredDocument(name) {
    const storedEntries = await this.page.evaluate(readStoredEntries);
    const entries = new Map(
      storedEntries.map(([path, text]) => [
        path,
        text === null ? null : [new TextEncoder().encode(text)],
      ]),
    );
    const repository = new DocumentRepository({
      fileSystem: createMemoryFileSystem({entries}),
      keyValueStore: createKeyValueStore(),
    });
    const {id} = (await repository.listDocuments()).find(
      (summary) => !name || summary.name === name,
    );
    return (await repository.openDocument(id)).document;
  }

  async readStoredLayers(name) {
    return [...(await this.readStoredDocument(name)).layers.values()];
  }

  /** Exports from the editor, and returns the saved bytes. `configure` fills in the form. */
  async exportFile(formatLabel, configure) {
    await this.chooseMenuItem('More', 'Export');
    await this.selectTab(formatLabel);
    await configure?.();
    await this.pressButton('Export');
    const bytes = await this.saveExportedFile();
    await this.pressButton('Back');
    return bytes;
  }

  /** Saves a finished export, and returns its bytes. */
  async saveExportedFile() {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButton('Save'),
    ]);
    return readFile(await download.path());
  }
}

/** Adds the `deckle` fixture: a freshly installed app, in which an uncaught error fails the test. */
export const test = baseTest.extend({
  async deckle({page}, runTest) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await page.goto('/');
    await runTest(new DecklePage(page, await createPointer(page)));
    expect(pageErrors).toEqual([]);
  },
});

export {decodeImageFile, expect};
