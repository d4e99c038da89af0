import { SLIDE_FORMATS, type SlideFormat } from '@creator-planner/core/carousel/slideFormat';
import type { DraftContent, Slide } from '@creator-planner/core/records/draft';
import { capitalizeText } from '@creator-planner/core/text/capitalizeText';
import { useMemo } from 'react';

import type { LocalValue } from '../../data/account/LocalStore.ts';
import { useLocalValue } from '../../data/useLocalValue.ts';
import { useProfile } from '../../data/useProfile.ts';

import { BOLD_THEME } from './themes/boldTheme.tsx';
import { EDITORIAL_THEME } from './themes/editorialTheme.tsx';
import { POP_THEME } from './themes/popTheme.tsx';
import type { SlideTheme } from './themes/slideTheme.ts';

export const SLIDE_THEMES = [BOLD_THEME, EDITORIAL_THEME, POP_THEME];

export const SLIDE_THEME_ID: LocalValue<string> = {
  key: 'slideThemeId',
  defaultValue: BOLD_THEME.id,
};

/** Everything that determines how a draft's slides look. */
export interface SlideDeck {
  slides: readonly Slide[];
  format: SlideFormat;
  theme: SlideTheme;
  /** Printed at the top of every slide. */
  label: string;
}

export function useSlideDeck({ slides, platform }: DraftContent): SlideDeck {
  const { niche } = useProfile();
  const themeId = useLocalValue(SLIDE_THEME_ID);
  const theme = SLIDE_THEMES.find(({ id }) => id === themeId) ?? BOLD_THEME;

  return useMemo(
    () => ({ slides, format: SLIDE_FORMATS[platform], theme, label: capitalizeText(niche) }),
    [slides, platform, theme, niche],
  );
}
