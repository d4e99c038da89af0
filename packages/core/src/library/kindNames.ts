import type { LibraryKind } from '../records/libraryItem.ts';

export const LIBRARY_KIND_NAMES: Record<LibraryKind, { singular: string; plural: string }> = {
  hook: { singular: 'Hook', plural: 'Hooks' },
  framework: { singular: 'Framework', plural: 'Frameworks' },
  strategy: { singular: 'Strategy', plural: 'Strategies' },
  title: { singular: 'Title', plural: 'Titles' },
  thumbnail: { singular: 'Thumbnail idea', plural: 'Thumbnail ideas' },
};
