const ROMAN_NUMERALS = Object.entries({
  M: 1000,
  CM: 900,
  D: 500,
  CD: 400,
  C: 100,
  XC: 90,
  L: 50,
  XL: 40,
  X: 10,
  IX: 9,
  V: 5,
  IV: 4,
  I: 1,
});
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const MASTER_PAGE_LABEL = '#';

function formatRoman(number) {
  if (number < 1) return '';
  const [numeral, value] = ROMAN_NUMERALS.find((entry) => entry[1] <= number);
  return numeral + formatRoman(number - value);
}

function formatLetters(number) {
  if (number < 1) return '';
  return (
    formatLetters(Math.floor((number - 1) / ALPHABET.length)) +
    ALPHABET[(number - 1) % ALPHABET.length]
  );
}

const NUMBER_FORMATTERS = {
  arabic: String,
  lowerRoman: (number) => formatRoman(number).toLowerCase(),
  upperRoman: formatRoman,
  lowerLetters: (number) => formatLetters(number).toLowerCase(),
  upperLetters: formatLetters,
};

/** Returns the `section` of the page that starts one. A null `startNumber` continues the count. */
export function createSection({
  startNumber = 1,
  numberStyle = 'arabic',
  prefix = '',
} = {}) {
  return {startNumber, numberStyle, prefix};
}

const labelsByPages = new WeakMap();

function createPageLabels(pages) {
  let section = createSection();
  let number = 0;
  return pages.map((page) => {
    section = page.section ?? section;
    number = page.section?.startNumber ?? number + 1;
    return section.prefix + NUMBER_FORMATTERS[section.numberStyle](number);
  });
}

/** Returns what a page-number field shows on a page. `pageIndex` is -1 for a master page. */
export function getPageLabel({pages}, pageIndex) {
  if (!labelsByPages.has(pages))
    labelsByPages.set(pages, createPageLabels(pages));
  return labelsByPages.get(pages)[pageIndex] ?? MASTER_PAGE_LABEL;
}
