const MAX_STEM_LENGTH = 40;

/** A file name without extension, of the letters and digits of `title` in any writing system. */
export function getFileStem(title: string): string {
  const words = title.toLowerCase().match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? ['carousel'];
  return Array.from(words.join('-')).slice(0, MAX_STEM_LENGTH).join('').replace(/-$/, '');
}
