/** Maps each word prefix to true, so that each search word is one equality filter. */
export type SearchTerms = Record<string, true>;

const MAX_PREFIX_LENGTH = 15;
const MAX_QUERY_WORD_COUNT = 8;

/** Letters that Unicode normalization does not reduce to what people type in their place. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  þ: 'th',
  ς: 'σ',
};

// Chinese and Japanese put no spaces between words, so each character counts as a word.
const UNSPACED_CHARACTER = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/gu;

/** Lower-cases `text` and removes its accents. */
export function normalizeForSearch(text: string): string {
  const letters = Array.from(text.normalize('NFKD').toLowerCase().replace(/\p{M}/gu, ''));
  return letters.map((letter) => LETTER_REPLACEMENTS[letter] ?? letter).join('');
}

function splitWords(text: string): string[] {
  const spacedText = normalizeForSearch(text).replace(UNSPACED_CHARACTER, ' $& ');
  const words = spacedText.match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => Array.from(word).slice(0, MAX_PREFIX_LENGTH).join(''));
}

export function buildSearchTerms(...texts: (string | null)[]): SearchTerms {
  const text = texts.join(' ');
  // "O’Brien" is found both as "brien" and as "obrien".
  const words = [...splitWords(text), ...splitWords(text.replace(/['’]/g, ''))];
  const prefixes = words.flatMap((word) => {
    const letters = Array.from(word);
    return letters.map((_, index) => letters.slice(0, index + 1).join(''));
  });
  return Object.fromEntries(prefixes.map((prefix) => [prefix, true]));
}

/** Returns the keys of `search_terms` that a document must have to match `searchText`. */
export function getSearchWords(searchText: string): string[] {
  return [...new Set(splitWords(searchText))].slice(0, MAX_QUERY_WORD_COUNT);
}
