import {assertPageCount} from '../../../document';
import {decodeXml, parseXml} from '../../common/xml';
import {openZipArchive} from '../../common/zip-reader';
import {findDesignMapPath} from '../archive-paths';
import {assertValid} from '../publication';
import {
  readDashedStyles,
  readFonts,
  readLayers,
  readObjectStyles,
  readPreferences,
  readSections,
  readStyles,
  readSwatches,
} from './read-resources';
import {readSpread} from './read-spread';
import {readStory} from './read-story';
import {reduceMarkup} from './reduce-markup';

const RESOURCE_PART_NAMES = ['Graphic', 'Fonts', 'Styles', 'Preferences'];
const CONTENT_PART_NAMES = ['MasterSpread', 'Spread', 'Story'];

/** Numbers the frames of each thread, starting at the frame that no other one links to. */
function assignThreadIndexes(threadLinks) {
  const linksById = new Map(threadLinks.map((link) => [link.id, link]));
  const linkedIds = new Set(threadLinks.map(({nextId}) => nextId));
  threadLinks
    .filter(({id}) => !linkedIds.has(id))
    .forEach((firstLink) => {
      let threadIndex = 0;
      for (let link = firstLink; link; link = linksById.get(link.nextId)) {
        assertValid(
          link.member.threadIndex === null,
          `text frame ${link.id} is threaded twice`,
        );
        link.member.threadIndex = threadIndex;
        threadIndex += 1;
      }
    });
  threadLinks.forEach(({id, member}) =>
    assertValid(
      member.threadIndex !== null,
      `text frame ${id} is in a thread cycle`,
    ),
  );
}

/** Resolves to the Publication of an IDML archive. */
export async function readIdml(reader, {signal, onProgress}) {
  const archive = await openZipArchive(reader, {signal});
  const designMapPath = findDesignMapPath(archive);
  assertValid(designMapPath, 'archive has no designmap.xml');
  const directory = designMapPath.replace(/[^/]+$/, '');
  const totalByteSize = [...archive.entries.values()].reduce(
    (sum, {byteSize}) => sum + byteSize,
    0,
  );
  const readPaths = new Set();
  let readByteSize = 0;

  async function readPart(path) {
    assertValid(!readPaths.has(path), `part ${path} is listed twice`);
    readPaths.add(path);
    const bytes = await archive.readEntry(path);
    const root = await parseXml(reduceMarkup(decodeXml(bytes)), {
      signal,
      keepsInstructions: true,
    });
    readByteSize += bytes.length;
    onProgress(readByteSize / totalByteSize);
    return root.children;
  }

  /** An element of the design map either is the content, or names the part that holds it. */
  const loadElements = (element) =>
    element.attributes.src
      ? readPart(directory + element.attributes.src)
      : [element];

  const entries = await readPart(designMapPath);
  const resources = {children: entries};
  for (const entry of entries.filter(({name}) =>
    RESOURCE_PART_NAMES.includes(name),
  )) {
    resources.children = resources.children.concat(await loadElements(entry));
  }
  const source = {
    preferences: readPreferences(resources),
    dashedStyles: readDashedStyles(resources),
    threadLinks: [],
    messages: new Set(),
  };
  source.objectStyles = readObjectStyles(source, resources);
  const publication = {
    setup: source.preferences,
    layers: readLayers(resources),
    sections: readSections(resources),
    swatches: readSwatches(resources),
    styles: readStyles(source, resources),
    fonts: readFonts(resources),
    spreads: [],
    masterSpreads: [],
    stories: new Map(),
    messages: source.messages,
  };

  function addContent(element) {
    if (element.name === 'Story')
      publication.stories.set(
        element.attributes.Self,
        readStory(source, element),
      );
    else if (element.name === 'MasterSpread')
      publication.masterSpreads.push(readSpread(source, element));
    else if (element.name === 'Spread')
      publication.spreads.push(readSpread(source, element));
  }
  for (const entry of entries.filter(({name}) =>
    CONTENT_PART_NAMES.includes(name),
  )) {
    (await loadElements(entry)).forEach(addContent);
    assertPageCount(publication.spreads.length);
  }
  assignThreadIndexes(source.threadLinks);
  return publication;
}
