import {WEIGHT_NAMES} from './font-names';

const REGULAR_AND_BOLD = [400, 700];

const BUNDLED_FAMILIES = [
  {family: 'Arimo', weights: REGULAR_AND_BOLD, italicWeights: REGULAR_AND_BOLD},
  {family: 'Caveat', weights: [400]},
  {
    family: 'Cousine',
    weights: REGULAR_AND_BOLD,
    italicWeights: REGULAR_AND_BOLD,
  },
  {family: 'Noto Sans Arabic', weights: REGULAR_AND_BOLD},
  {family: 'Noto Sans Devanagari', weights: [400]},
  {family: 'Oswald', weights: [300, 400, 700]},
  {
    family: 'Playfair Display',
    weights: REGULAR_AND_BOLD,
    italicWeights: REGULAR_AND_BOLD,
  },
  {
    family: 'Poppins',
    weights: [300, 400, 600, 700],
    italicWeights: REGULAR_AND_BOLD,
  },
  {
    family: 'Source Serif 4',
    weights: [400, 600, 700],
    italicWeights: REGULAR_AND_BOLD,
  },
  {family: 'Tinos', weights: REGULAR_AND_BOLD, italicWeights: REGULAR_AND_BOLD},
];

function createBundledFace(family, weight, isItalic) {
  const compactFamily = family.replace(/ /g, '');
  const id = `${compactFamily}-${weight}${isItalic ? '-italic' : ''}`;
  const weightName =
    isItalic && weight === 400 ? '' : WEIGHT_NAMES[weight].replace(' ', '');
  return {
    id,
    family,
    weight,
    isItalic,
    postscriptName: `${compactFamily}-${weightName}${isItalic ? 'Italic' : ''}`,
    bundledPath: `fonts/${id}.ttf`,
  };
}

export const BUNDLED_FACES = BUNDLED_FAMILIES.flatMap(
  ({family, weights, italicWeights = []}) => [
    ...weights.map((weight) => createBundledFace(family, weight, false)),
    ...italicWeights.map((weight) => createBundledFace(family, weight, true)),
  ],
);

// The keys and patterns below are in the form that normalizeFontName returns.

/** The generic families of CSS. */
export const GENERIC_FAMILIES = new Map(
  Object.entries({
    serif: 'Tinos',
    sansserif: 'Arimo',
    sans: 'Arimo',
    systemui: 'Arimo',
    monospace: 'Cousine',
    cursive: 'Caveat',
    fantasy: 'Oswald',
  }),
);

/** The first entry that matches a missing family replaces it. */
export const SUBSTITUTES = [
  {
    pattern: /^(arial|helvetica|liberationsans|nimbussansl?)(mt)?$/,
    family: 'Arimo',
    hasSameMetrics: true,
  },
  {
    pattern: /^(times(newroman|roman)?|liberationserif|nimbusroman)(ps)?(mt)?$/,
    family: 'Tinos',
    hasSameMetrics: true,
  },
  {
    pattern: /^(courier(new)?|liberationmono|nimbusmono)(ps)?(mt)?$/,
    family: 'Cousine',
    hasSameMetrics: true,
  },
  {
    pattern: /mono(?!type)|courier|consol|menlo|monaco|typewriter|code/,
    family: 'Cousine',
  },
  {pattern: /condensed|compressed|narrow|impact|bebas/, family: 'Oswald'},
  {pattern: /script|hand|brush/, family: 'Caveat'},
  {
    pattern: /futura|gotham|montserrat|centurygothic|avantgarde/,
    family: 'Poppins',
  },
  {pattern: /didot|bodoni/, family: 'Playfair Display'},
  {pattern: /sans|gothic|grotes/, family: 'Arimo'},
  {
    pattern: /georgia|bookman|century|merriweather|charter|slab/,
    family: 'Source Serif 4',
  },
  {
    pattern:
      /serif|times|roman|minion|garamond|caslon|baskerville|palatino|cambria|antiqua|sabon|bembo|mincho/,
    family: 'Tinos',
  },
  {pattern: /^/, family: 'Arimo'},
];

const SCRIPT_FAMILIES = [
  {
    pattern: /[\u0600-\u06ff\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc]/,
    family: 'Noto Sans Arabic',
  },
  {pattern: /[\u0900-\u097f]/, family: 'Noto Sans Devanagari'},
];

/** Returns the bundled family that is most likely to have a glyph for `character`. */
export function getFallbackFamily(character) {
  return (
    SCRIPT_FAMILIES.find(({pattern}) => pattern.test(character))?.family ??
    'Arimo'
  );
}
