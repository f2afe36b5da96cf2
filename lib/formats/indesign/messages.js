const IDML_ADVICE =
  'In InDesign, export the document as IDML and import that file.';

/** What the import report and errors tell the user. */
export const MESSAGES = {
  oldVersion: `This file is from an InDesign version before CS4. ${IDML_ADVICE}`,
  notDocument:
    'This InDesign file is a book or a library. Import one of its documents, as INDD or IDML.',
  unknownObject: `An object was not understood and was left out. ${IDML_ADVICE}`,
  unknownTable: `A table was not understood, so only its text was kept. ${IDML_ADVICE}`,
  invalidSetting:
    'Some formatting in this file has invalid values, which were ignored.',
  otherDocuments: (fileName) =>
    `This archive holds several documents. Only “${fileName}” was imported.`,

  spreadOrder:
    'Some spreads have more than two pages or another page order, so their pages were arranged in reading order. Objects across a fold were copied to both pages.',
  masterCopy:
    'Some master page objects are moved or lie above other objects on a page, so they were copied to that page.',
  basedOnMaster:
    'A master page was based on another, and now holds a copy of its objects.',
  numberStyle: 'A page number style was replaced by 1, 2, 3.',

  labColor: (name) => `The Lab color “${name}” was converted to RGB.`,
  mixedInk: (name) => `The mixed ink “${name}” was converted to CMYK.`,
  unknownColor: 'A pasted shading or pattern fill was left out.',
  nonprinting: 'Objects that were set not to print are hidden.',
  strokeType: 'A striped, wavy or hashed stroke became a solid stroke.',
  gapColor: 'The color between the dashes of a stroke was left out.',
  overprint:
    'Objects that were set to overprint now cover the inks below them.',
  arrowhead: 'Arrowheads became separate shapes.',
  cornerStyle: 'Fancy corners became beveled corners.',
  effect: (label) => `The ${label} effect was left out.`,
  pastedText: 'Text that was pasted from a drawing as a graphic was left out.',
  interactive:
    'Buttons, form fields, video and sound keep only their appearance.',

  missingLink:
    'A linked image is missing, so a placeholder is shown. Select it and choose the file in Properties.',
  linkPreview:
    'A linked image is missing, so its low-resolution preview is shown. Select it and choose the file in Properties.',
  unreadableGraphic: (fileName, cause) =>
    `“${fileName}” could not be placed: ${cause}`,
  placedFileChange: (fileName, message) => `In “${fileName}”: ${message}`,
  flattenedGraphic: 'A placed file was converted to a single image.',
  vectorGraphic: 'A placed drawing became a group of editable shapes.',

  missingFont: ({fontFamily, substituteFamily}) =>
    `The font “${fontFamily}” is missing, so ${substituteFamily} is shown in its place. To choose another, open Missing fonts in the editor’s menu.`,
  textFeature: (label) => `${label} are not shown. The text is complete.`,
  tallerFrame:
    'A substitute font needs one more line, so a text frame was made taller.',
  frameShape: 'Text in a shaped frame now fills the rectangle around it.',
  verticalText: 'Vertical text is set horizontally.',
  textVariable: 'Text variables and section markers became plain text.',
  table:
    'A table became a group of text frames, fills and rules. The text keeps room for it, but it does not move with the text.',
  anchoredObject:
    'An anchored object became a separate object at the same position. It does not move with the text.',
  footnote:
    'Footnotes became separate frames at the foot of their text. Their numbers are plain text.',
  oversetObject:
    'A table or object belongs to text that does not fit its frames, so it is hidden. Show it in the Layers panel.',
};
