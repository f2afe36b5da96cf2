const UNUSED_ELEMENT_NAMES = [
  'Descriptor',
  'FlattenerPreference',
  'FrameFittingOption',
  'GridDataInformation',
  'InCopyExportOption',
  'MetadataPacketPreference',
  'ObjectExportOption',
];
// An element without its end tag takes the rest of the text, so the time stays linear and the parser rejects it.
const UNUSED_ELEMENT_PATTERN = new RegExp(
  `<(${UNUSED_ELEMENT_NAMES.join('|')})\\b(?:[^<]*/>|[^]*?(?:</\\1\\s*>|$))`,
  'g',
);
const XMP_THUMBNAIL_PATTERN = /GImg:image(?:>|=")([^<"]+)/;

/**
 * Removes the settings that the reader does not use, which are about half of a spread's markup,
 * because a regular expression skips them much faster than the XML parser. The XMP metadata of a
 * linked file becomes a `Thumbnail` element if it has one: that is the only preview in IDML.
 */
export function reduceMarkup(text) {
  return text.replace(UNUSED_ELEMENT_PATTERN, (markup) => {
    const base64 = markup.match(XMP_THUMBNAIL_PATTERN)?.[1];
    return base64
      ? `<Thumbnail>${base64.replace(/&#xA;|[^\w+/=]/g, '')}</Thumbnail>`
      : '';
  });
}
