import {
  type Trend,
  TREND_FORMAT_NAMES,
  TREND_FORMATS,
  type TrendFormat,
} from '@creator-planner/core/api/trends';
import { type Platform, PLATFORM_NAMES } from '@creator-planner/core/platforms';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { useProfile } from '../../data/useProfile.ts';
import { Chip, ChipScroller } from '../../ui/Chip.tsx';
import { MenuSheet } from '../../ui/MenuSheet.tsx';
import { useSheet } from '../../ui/useSheet.ts';

export interface TrendFilter {
  platform: Platform | null;
  format: TrendFormat | null;
}

interface TrendFilterChipsProps {
  trends: Trend[];
  filter: TrendFilter;
  onChange: (filter: TrendFilter) => void;
}

export function TrendFilterChips({ trends, filter, onChange }: TrendFilterChipsProps): ReactNode {
  const { platforms } = useProfile();
  const formatMenu = useSheet();
  const formats = TREND_FORMATS.filter((format) => trends.some((trend) => trend.format === format));

  return (
    <ChipScroller>
      {[null, ...platforms].map((platform) => (
        <Chip
          key={platform}
          label={platform ? PLATFORM_NAMES[platform] : 'All'}
          icon={platform ?? undefined}
          isSelected={platform === filter.platform}
          onPress={() => onChange({ ...filter, platform })}
        />
      ))}
      <Chip
        role="button"
        label={filter.format ? TREND_FORMAT_NAMES[filter.format] : 'Format'}
        isSelected={filter.format !== null}
        trailingIcon={ChevronDown}
        onPress={formatMenu.open}
      />

      <MenuSheet
        state={formatMenu}
        title="Format"
        items={[null, ...formats].map((format) => ({
          label: format ? TREND_FORMAT_NAMES[format] : 'All formats',
          isSelected: format === filter.format,
          onSelect: () => onChange({ ...filter, format }),
        }))}
      />
    </ChipScroller>
  );
}
