/** A hashtag needs a letter, so "#1" is not one. U+200C occurs inside Persian and Indic words. */
export const HASHTAG_PATTERN = /#[\p{N}_]*\p{L}[\p{L}\p{M}\p{N}_\u200C]*/u;
