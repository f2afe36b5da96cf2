import {createContainerLayer, locatePage} from '../../../document';
import {
  IDENTITY_MATRIX,
  createScale,
  createTranslation,
  expandBounds,
  getBoundsCenter,
  hasOverlap,
  invertMatrix,
  multiplyMatrices,
  transformBounds,
} from '../../../geometry';
import {MESSAGES} from '../messages';
import {CHARACTERS} from '../publication';
import {addItem} from './items';
import {getItemBounds} from './outlines';
import {createSectionMarkers, findNearestPage} from './pages';

/**
 * A top-level item as one page shows it.
 * @typedef {object} Placement
 * @property {Item} item
 * @property {PageEntry} entry
 * @property {Matrix} matrix From the item's own spread to that of `entry`.
 * @property {Bounds} bounds On the spread of `entry`.
 * @property {number} layerIndex
 * @property {boolean} isCopy
 * @property {string[]} layerIds The top-level layers that were made from it.
 */

// An item that only touches a page is not on it. In points.
const EDGE_TOLERANCE = 1;
const MATRIX_TOLERANCE = 0.01;
const DEFAULT_LAYER = {isVisible: true, isLocked: false, isPrintable: true};

function isOnPage(bounds, {box}) {
  return hasOverlap(bounds, expandBounds(box, -EDGE_TOLERANCE));
}

function areMatricesClose(first, second) {
  return first.every(
    (value, index) => Math.abs(value - second[index]) < MATRIX_TOLERANCE,
  );
}

/** Returns whether two pages of a spread have the same relative position in the document. */
function arePagesStillAdjacent({document, scale}, first, second) {
  const [firstLocation, secondLocation] = [first, second].map(({page}) =>
    locatePage(document, page.id),
  );
  const offset = (secondLocation.x - firstLocation.x) / scale;
  return (
    firstLocation.spread === secondLocation.spread &&
    Math.abs(offset - (second.box.minX - first.box.minX)) < EDGE_TOLERANCE
  );
}

function listOwnPlacements(conversion, spread) {
  const {layers} = conversion.publication;
  return spread.source.items.flatMap((item) => {
    const bounds = getItemBounds(item);
    if (!bounds) return [];
    const owner = findNearestPage(spread, getBoundsCenter(bounds).x);
    const needsCopy = (entry) =>
      isOnPage(bounds, entry) &&
      !arePagesStillAdjacent(conversion, owner, entry);
    return [owner, ...spread.pages.filter(needsCopy)].map((entry) => ({
      item,
      entry,
      matrix: IDENTITY_MATRIX,
      bounds,
      layerIndex: Math.max(
        0,
        layers.findIndex(({id}) => id === item.layerId),
      ),
      isCopy: entry !== owner,
      layerIds: [],
    }));
  });
}

function hasSectionMarker(publication, {textFrame, children}) {
  return (
    publication.stories
      .get(textFrame?.storyId)
      ?.runs.some(({text}) => text.includes(CHARACTERS.sectionMarker)) ||
    children.some((child) => hasSectionMarker(publication, child))
  );
}

/** A page shows its master unmoved, below all of its own layers, and with the same text on every page. */
function canShowThroughMaster(conversion, placement, ownPlacements) {
  const {entry, original, masterMatrix, bounds, layerIndex, item} = placement;
  const {box, master} = entry;
  const markers = conversion.getResource(createSectionMarkers);
  return (
    !entry.spread.isMaster &&
    original.entry === master &&
    areMatricesClose(
      masterMatrix,
      createTranslation(box.minX - master.box.minX, box.minY - master.box.minY),
    ) &&
    !ownPlacements.some(
      (own) => own.layerIndex < layerIndex && hasOverlap(own.bounds, bounds),
    ) &&
    (markers.get(entry.page.id) === markers.get(master.page.id) ||
      !hasSectionMarker(conversion.publication, item))
  );
}

/** Returns a Placement for each master item that a page shows, with the `original` on the master. */
function listMasterPlacements(entry, placementsBySpread) {
  const {source, master, spread} = entry;
  if (!master || !spread.source.showsMasterItems) return [];
  const masterMatrix = multiplyMatrices(
    source.transform,
    source.masterTransform,
    invertMatrix(master.source.transform),
  );
  const overriddenIds = spread.pages.flatMap(
    (page) => page.source.overriddenIds,
  );
  return placementsBySpread
    .get(master.spread)
    .filter((original) =>
      original.entry === master
        ? !source.overriddenIds.includes(original.item.id)
        : isOnPage(original.bounds, master) &&
          !overriddenIds.includes(original.item.id),
    )
    .map((original) => ({
      ...original,
      entry,
      matrix: multiplyMatrices(masterMatrix, original.matrix),
      bounds: transformBounds(masterMatrix, original.bounds),
      isCopy: true,
      layerIds: [],
      original,
      masterMatrix,
    }));
}

/** Returns the master items that must be copied to a spread, and hides the master layers that its pages do not show. */
function resolveMasterItems(
  conversion,
  spread,
  {ownPlacements, placementsBySpread},
) {
  const placements = spread.pages.flatMap((entry) =>
    listMasterPlacements(entry, placementsBySpread),
  );
  const shown = placements.filter((placement) =>
    canShowThroughMaster(conversion, placement, ownPlacements),
  );
  const copies = [];
  placements.forEach((placement) => {
    // An item across the spine is listed for both pages.
    const isSame = ({item, matrix, entry}) =>
      item === placement.item &&
      areMatricesClose(matrix, placement.matrix) &&
      arePagesStillAdjacent(conversion, entry, placement.entry);
    if (!shown.some(isSame) && !copies.some(isSame)) copies.push(placement);
  });
  if (copies.length > 0)
    conversion.addReportEntry(
      spread.isMaster ? MESSAGES.basedOnMaster : MESSAGES.masterCopy,
    );

  spread.pages
    .filter(({page}) => page.masterPageId)
    .forEach((entry) => {
      const shownOriginals = shown
        .filter((placement) => placement.entry === entry)
        .map(({original}) => original);
      entry.page.hiddenMasterLayerIds = placementsBySpread
        .get(entry.master.spread)
        .filter(
          (original) =>
            original.entry === entry.master &&
            !shownOriginals.includes(original),
        )
        .flatMap(({layerIds}) => layerIds);
    });
  return copies;
}

/**
 * Returns the group for the named layer of a placement on its page. `containers` are those of the
 * spread. A further one is added where the existing one would put the item below one that it covers.
 */
function ensureContainer(conversion, containers, {entry, layerIndex, bounds}) {
  const index = containers
    .map(
      (container) =>
        container.entry === entry && container.layerIndex === layerIndex,
    )
    .lastIndexOf(true);
  const isCovered = containers
    .slice(index + 1)
    .some(({boxes}) =>
      boxes.some((box) =>
        hasOverlap(box, expandBounds(bounds, -EDGE_TOLERANCE)),
      ),
    );
  if (index >= 0 && !isCovered) {
    containers[index].boxes.push(bounds);
    return containers[index].layer;
  }
  const {name, isVisible, isPrintable, isLocked} =
    conversion.publication.layers[layerIndex];
  const layer = conversion.addLayer(
    {pageId: entry.page.id, parentId: null, rootLayerIds: []},
    createContainerLayer({
      name,
      visible: isVisible && isPrintable,
      locked: isLocked,
    }),
  );
  if (!isPrintable) conversion.addReportEntry(MESSAGES.nonprinting, layer.id);
  containers.push({entry, layerIndex, boxes: [bounds], layer});
  return layer;
}

function applyLayerSettings(
  item,
  {isVisible, isLocked, isPrintable} = DEFAULT_LAYER,
) {
  const {Visible = true, Locked, Nonprinting} = item.attributes;
  return {
    ...item,
    attributes: {
      ...item.attributes,
      Visible: Visible && isVisible,
      Locked: Locked || isLocked,
      Nonprinting: Nonprinting || !isPrintable,
    },
  };
}

async function addPlacements(conversion, spread, placements) {
  const {layers} = conversion.publication;
  // A page can override only the top-level layers of its master.
  const usesContainers = layers.length > 1 && !spread.isMaster;
  const containers = [];
  for (const placement of placements) {
    const {item, entry, matrix, layerIndex, isCopy, layerIds} = placement;
    await addItem(
      conversion,
      usesContainers ? item : applyLayerSettings(item, layers[layerIndex]),
      {
        pageId: entry.page.id,
        parentId: usesContainers
          ? ensureContainer(conversion, containers, placement).id
          : null,
        matrix: multiplyMatrices(
          createScale(conversion.scale),
          createTranslation(-entry.box.minX, -entry.box.minY),
          matrix,
        ),
        copyId: isCopy ? entry.page.id : '',
        rootLayerIds: layerIds,
      },
    );
  }
}

/** Adds the layers of each SpreadEntry. */
export async function addSpreadItems(conversion, spreads, onProgress) {
  const placementsBySpread = new Map();
  async function addSpread(spread) {
    if (placementsBySpread.has(spread)) return;
    placementsBySpread.set(spread, []);
    for (const {master} of spread.pages) {
      if (master) await addSpread(master.spread);
    }
    if (
      spread.pages.some(
        (entry) => !arePagesStillAdjacent(conversion, spread.pages[0], entry),
      )
    )
      conversion.addReportEntry(MESSAGES.spreadOrder);
    const ownPlacements = listOwnPlacements(conversion, spread);
    const placements = [
      ...resolveMasterItems(conversion, spread, {
        ownPlacements,
        placementsBySpread,
      }),
      ...ownPlacements,
    ]
      // Array.prototype.sort is not stable on Hermes.
      .map((placement, index) => ({...placement, index}))
      .sort(
        (first, second) =>
          first.layerIndex - second.layerIndex || first.index - second.index,
      );
    placementsBySpread.set(spread, placements);
    await addPlacements(conversion, spread, placements);
    onProgress(placementsBySpread.size / spreads.length);
  }
  for (const spread of spreads) await addSpread(spread);
}
