/** Letters that Unicode normalisation does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Those letters, then combining marks, apostrophes and hyphens, which are removed. */
const FOLDED_CHARACTERS = /[ßæœøłđıς\u0300-\u036f\u064b-\u065f'`\u2018\u2019\u02bc\u2010-\u2015-]/g;

/** Returns `text` for comparison: lower case, without accents, apostrophes or hyphens. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED_CHARACTERS, (character) => LETTER_REPLACEMENTS[character] ?? '');
}

/** Compares by code unit, which orders ISO dates and IDs and is the same in every locale. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Returns "1 item" or "3 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "a", "a and b" or "a, b and c". */
export function formatList(words: readonly string[], conjunction = 'and'): string {
  if (words.length < 2) return words.join('');
  return `${words.slice(0, -1).join(', ')} ${conjunction} ${words[words.length - 1]}`;
}
