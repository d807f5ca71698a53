export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Zero-width spaces and direction marks, which pasted text often carries. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
/** Joiners are kept inside text, where emoji and several scripts need them. */
const OUTER_JOINERS = /^[\u200c\u200d]+|[\u200c\u200d]+$/g;

/** Removes invisible characters, trims, and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .replace(OUTER_JOINERS, '')
    .trim()
    .replace(/\s+/g, ' ');
}

/** Removes the differences that a search ignores: case, accents, spacing and curly apostrophes. */
export function normalizeForSearch(text: string): string {
  return collapseWhitespace(text)
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’øłđıßæœς]/g, (letter) => LETTERS_WITHOUT_DECOMPOSITION[letter] ?? letter);
}

const LETTERS_WITHOUT_DECOMPOSITION: Record<string, string> = {
  '‘': "'",
  '’': "'",
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};

/** Formats a count with a noun that has a regular plural, such as "3 sites". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
