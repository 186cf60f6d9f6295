import { uniq } from 'es-toolkit';

export const MAX_STYLE_TAGS = 5;
export const MAX_STYLE_TAG_LENGTH = 30;

/** Turns " #Smart  Casual " into "smart casual". */
export function normalizeStyleTag(tag: string): string {
  return tag
    .normalize('NFC')
    .replace(/^[\s#]+/, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Splits entries at commas and drops blanks and duplicates. It does not enforce MAX_STYLE_TAGS. */
export function normalizeStyleTags(tags: readonly string[]): string[] {
  const parts = tags.flatMap((tag) => tag.split(/[,，、]/));
  return uniq(parts.map(normalizeStyleTag).filter(Boolean));
}
