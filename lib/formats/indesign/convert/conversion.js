import {appendLayer} from '../../../document';
import {convertToPixels} from '../../../geometry';
import {createResourceRegistry, createTimeSlicer} from '../../../runtime';

/**
 * Where layers are added.
 * @typedef {object} Scope
 * @property {string} pageId
 * @property {string | null} parentId
 * @property {Matrix} matrix From the points of an item's parent to the pixels of this container.
 * @property {string} copyId Empty, except in a page's copy of master items, which has its own stories.
 * @property {string[]} rootLayerIds Collects the top-level layers that are made from one item.
 */

/** The state of converting one Publication. `request` is that of the importer. */
export class Conversion {
  constructor(publication, document, request) {
    this.publication = publication;
    this.document = document;
    this.request = request;
    /** Document pixels per point. */
    this.scale = convertToPixels(1, 'pt', document.dpi);
    this.yieldIfDue = createTimeSlicer(request.signal);
    this.resources = createResourceRegistry(this);
    this.reportEntries = new Map();
  }

  getResource(create) {
    return this.resources.getResource(create);
  }

  addReportEntry(message, layerId) {
    this.reportEntries.set(
      `${layerId}/${message}`,
      layerId ? {message, layerId} : {message},
    );
  }

  addLayer({pageId, parentId, rootLayerIds}, layer) {
    if (!parentId) rootLayerIds.push(layer.id);
    return appendLayer(this.document, Object.assign(layer, {pageId, parentId}));
  }
}
