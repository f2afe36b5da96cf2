import {assertPageCount} from '../../../document';
import {transformBounds, uniteBounds} from '../../../geometry';
import {createRange} from '../../../runtime';
import {findChild, findChildren} from '../../common/xml';
import {readItems} from './read-items';
import {
  parseMatrix,
  parseNumber,
  parseNumbers,
  parseReference,
  readSides,
} from './values';

/** A generated file can give only the number of pages. */
function listPageElements(spread) {
  const elements = findChildren(spread, 'Page');
  if (elements.length > 0) return elements;
  const pageCount = parseNumber(spread.attributes.PageCount);
  assertPageCount(pageCount);
  return createRange(0, pageCount).map(() => ({
    attributes: {},
    children: [],
    parent: spread,
  }));
}

/** IDML of CS4 has no page geometry: pages of the document's size lie side by side at the binding. */
function getDefaultTransform({pageSize, hasFacingPages}, spread, index) {
  const spineIndex = hasFacingPages
    ? parseNumber(spread.attributes.BindingLocation, 1)
    : listPageElements(spread).length / 2;
  return [
    1,
    0,
    0,
    1,
    (index - spineIndex) * pageSize.width,
    -pageSize.height / 2,
  ];
}

function readPage({preferences}, element, index) {
  const {attributes} = element;
  const {width, height} = preferences.pageSize;
  const [minY = 0, minX = 0, maxY = height, maxX = width] = parseNumbers(
    attributes.GeometricBounds,
  );
  const margins = findChild(element, 'MarginPreference');
  return {
    id: attributes.Self,
    bounds: {minX, minY, maxX, maxY},
    transform: attributes.ItemTransform
      ? parseMatrix(attributes.ItemTransform)
      : getDefaultTransform(preferences, element.parent, index),
    margins: readSides(margins),
    columnCount: parseNumber(margins?.attributes.ColumnCount, 1),
    columnGutter: parseNumber(margins?.attributes.ColumnGutter),
    masterId: parseReference(attributes.AppliedMaster),
    masterTransform: parseMatrix(attributes.MasterPageTransform),
    // The list has pairs of a master item and the item that replaces it.
    overriddenIds: (attributes.OverrideList?.match(/\S+/g) ?? []).filter(
      (id, listIndex) => listIndex % 2 === 0,
    ),
  };
}

/** A guide's location is measured from the ruler's origin. */
function readGuides({preferences: {rulerOrigin}}, pageElements, pages) {
  const pageBoxes = pages.map(({transform, bounds}) =>
    transformBounds(transform, bounds),
  );
  const spreadBox = pageBoxes.reduce(uniteBounds, null);
  return pageElements.flatMap((pageElement, index) =>
    findChildren(pageElement, 'Guide').map(({attributes}) => {
      const isPageGuide = attributes.FitToPage !== 'false';
      const box =
        rulerOrigin === 'PageOrigin' && isPageGuide
          ? pageBoxes[index]
          : spreadBox;
      const origin = {
        x: rulerOrigin === 'SpineOrigin' && pages.length === 2 ? 0 : box.minX,
        y: box.minY,
      };
      const axis = attributes.Orientation === 'Vertical' ? 'x' : 'y';
      return {
        axis,
        position: origin[axis] + parseNumber(attributes.Location),
        pageId: isPageGuide ? pages[index].id : null,
      };
    }),
  );
}

export function readSpread(source, element) {
  const pageElements = listPageElements(element);
  const pages = pageElements.map((page, index) =>
    readPage(source, page, index),
  );
  return {
    id: element.attributes.Self,
    name: element.attributes.Name ?? '',
    showsMasterItems: element.attributes.ShowMasterItems !== 'false',
    pages,
    guides: readGuides(source, pageElements, pages),
    items: readItems(source, element),
  };
}
