import {MAX_LAYER_COUNT} from '../../../document';

const LAYER_LIMIT = MAX_LAYER_COUNT.toLocaleString('en-US');

export const ERROR_MESSAGES = {
  noPdfContent:
    'This Illustrator file has no PDF content. In Illustrator, save it again with “Create PDF Compatible File” turned on.',
  passwordNeeded: 'This PDF needs a password.',
  wrongPassword: 'That password does not open this PDF.',
  certificate:
    'This PDF is locked with a certificate. Ask its author for an unlocked copy.',
  cycle: 'This PDF is damaged: one of its objects contains itself.',
  tooManyLayers: `These pages need more than ${LAYER_LIMIT} layers, even with their paths combined. Import fewer pages.`,
};

export const REPORT_MESSAGES = {
  damagedContent: 'Part of a page is damaged and was left out.',
  damagedImage: 'An image could not be read and was left out.',
  annotation:
    'Comments and form entries that the file stores no picture of were left out.',
  mesh: 'A gradient mesh was converted to RGB pixels.',
  mixedInks: 'A mix of spot colors was converted to process colors.',
  spotImage: 'An image in spot colors was converted to process colors.',
  overprint: 'Overprint settings were not kept.',
  knockout: 'A knockout group became an ordinary group.',
  invisibleText:
    'Invisible text, such as the recognized text of a scan, is in hidden layers.',
  combinedLayers: `Neighboring paths and text of the same style were combined to stay within ${LAYER_LIMIT} layers.`,
  combinedArtwork: `Neighboring paths of different colors were combined to stay within ${LAYER_LIMIT} layers. They can be moved, but their nodes cannot be edited.`,
  missingFont: (family, substitute) =>
    `The font ${family} is not in the file. ${substitute} is used instead.`,
  damagedFont: (family) =>
    `The font ${family} in the file could not be read, so a similar font is used.`,
  missingCharacters: (family) =>
    `Some characters in ${family} cannot be shown, because no font has them.`,
  unknownCharacters: (family) =>
    `The file does not say which letters ${family} shows. Its text looks right, but cannot be searched or set in another font.`,
};
