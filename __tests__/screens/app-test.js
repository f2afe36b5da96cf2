import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {Dimensions, View} from 'react-native';

import App from '../../App';
import {createNodeServices} from '../../dev/stand-ins/node-services';
import {Editor, PropertiesPanel} from '../../lib/editor';
import {EXPORT_FORMATS} from '../../lib/formats';
import {DocumentRepository} from '../../lib/storage';
import {STUDIOS} from '../../lib/studios';
import {createPickedFile} from '../support/documents';
import {installFormat1Document} from '../support/stored-documents';

// jest.config.js runs this file for iOS and for Android.

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../../lib/editor/canvas/FrameView', () => () => null);

// Filters in software take 20 seconds for a thumbnail at its real size.
jest.mock('../../lib/render/render-image', () => {
  const actual = jest.requireActual('../../lib/render/render-image');
  return {
    ...actual,
    renderSpreadThumbnail: (context, spread, options) =>
      actual.renderSpreadThumbnail(context, spread, {...options, maxSize: 16}),
  };
});

const LIB_DIRECTORY = join(__dirname, '../../lib');
const PANEL_PATHS = readdirSync(LIB_DIRECTORY, {recursive: true}).filter(
  (path) => /\wPanel\.js$/.test(path),
);
const PHONE = {width: 390, height: 780};
const TABLET = {width: 1180, height: 820};

beforeEach(() => {
  // Background work, such as thumbnails, updates components outside act().
  jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => jest.restoreAllMocks());

function getLoggedErrors() {
  return console.error.mock.calls.filter(
    ([message]) => !/\bact\(/.test(message),
  );
}

async function launchApp({size = PHONE, ...overrides} = {}) {
  Dimensions.set({window: {...size, scale: 1, fontScale: 1}});
  const services = {
    ...(await createNodeServices()),
    PointerInputView: View,
    ...overrides,
  };
  await installFormat1Document(services.fileSystem);
  render(<App services={services} />);
}

async function pressButton(label) {
  const button = await screen.findByLabelText(label, {}, {timeout: 20000});
  await act(async () => fireEvent.press(button));
}

async function openEditorScreen(options) {
  const selectStudio = jest.spyOn(Editor.prototype, 'selectStudio');
  await launchApp(options);
  await pressButton(/Renamed after the snapshot/);
  await screen.findByTestId('canvas', {}, {timeout: 20000});
  return selectStudio.mock.contexts[0];
}

it.each([
  ['New', 'Create'],
  ['Import', 'Choose a file'],
  ['Account', 'Send code'],
  ['Settings', 'Draw with a finger'],
])('shows the %s screen', async (buttonLabel, expectedLabel) => {
  await launchApp();

  await pressButton(buttonLabel);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  expect(getLoggedErrors()).toEqual([]);
});

it('imports a file that another app opens in Deckle', async () => {
  const file = createPickedFile(
    'Logo.svg',
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg"><rect width="9" height="9"/></svg>',
    ),
  );

  await launchApp({incomingFiles: {subscribe: (listener) => listener(file)}});

  expect(
    await screen.findByRole('heading', {name: 'Logo'}, {timeout: 20000}),
  ).toBeOnTheScreen();
});

it('shows the Export screen for every format', async () => {
  await openEditorScreen({size: TABLET});
  await pressButton('Export');

  for (const {label} of EXPORT_FORMATS) await pressButton(label);

  expect(getLoggedErrors()).toEqual([]);
});

it('shows the controls of every tool', async () => {
  const editor = await openEditorScreen();

  for (const {id, tools = []} of STUDIOS) {
    for (const tool of tools) {
      await act(async () => {
        editor.selectStudio(id);
        editor.selectTool(tool);
      });
    }
  }

  expect(getLoggedErrors()).toEqual([]);
});

it('shows every panel', async () => {
  const editor = await openEditorScreen();
  const [styleId] = editor.getDocument().paragraphStyles.keys();

  for (const path of PANEL_PATHS) {
    const {default: Component} = await import(join(LIB_DIRECTORY, path));
    await act(async () =>
      editor.openPanel(Component, {styleId, collection: 'paragraphStyles'}),
    );
  }

  expect(PANEL_PATHS.length).toBeGreaterThan(20);
  expect(getLoggedErrors()).toEqual([]);
});

it('shows the properties of every kind of layer', async () => {
  const editor = await openEditorScreen();
  act(() => editor.openPanel(PropertiesPanel));

  for (const id of editor.getDocument().layers.keys())
    await act(async () => editor.selectLayers([id]));

  expect(getLoggedErrors()).toEqual([]);
});

describe('an error in a panel', () => {
  function BrokenPanel() {
    throw new Error('panel failed');
  }

  it('leaves the rest of the editor in use', async () => {
    const editor = await openEditorScreen();
    await act(async () => editor.openPanel(BrokenPanel));

    await pressButton('Continue');

    expect(screen.getByLabelText('Move')).toBeOnTheScreen();
  });

  it('saves the document', async () => {
    const editor = await openEditorScreen();

    await act(async () => {
      editor.execute('Rename', (draft) =>
        Object.assign(draft, {name: 'Unsaved'}),
      );
      editor.openPanel(BrokenPanel);
    });

    const {document} = await new DocumentRepository(
      editor.services,
    ).openDocument(editor.getDocument().id);
    expect(document.name).toBe('Unsaved');
  });
});
