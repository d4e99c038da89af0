import { DRAFT_STATUSES, type DraftStatus } from '@creator-planner/core/drafts/derivedFields';
import { type Platform, PLATFORM_NAMES, PLATFORMS } from '@creator-planner/core/platforms';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';

import { Chip, ChipScroller } from '../../ui/Chip.tsx';
import { MenuSheet } from '../../ui/MenuSheet.tsx';
import { useSheet } from '../../ui/useSheet.ts';

export interface DraftFilter {
  status: DraftStatus | null;
  platform: Platform | null;
}

const STATUS_LABELS: Record<DraftStatus, string> = {
  draft: 'Unscheduled',
  scheduled: 'Scheduled',
  posted: 'Posted',
};

interface DraftFilterChipsProps {
  filter: DraftFilter;
  onChange: (filter: DraftFilter) => void;
}

export function DraftFilterChips({ filter, onChange }: DraftFilterChipsProps): ReactNode {
  const platformMenu = useSheet();

  return (
    <ChipScroller>
      <Chip
        role="button"
        label={filter.platform ? PLATFORM_NAMES[filter.platform] : 'Platform'}
        isSelected={filter.platform !== null}
        trailingIcon={ChevronDown}
        onPress={platformMenu.open}
      />
      {[null, ...DRAFT_STATUSES].map((status) => (
        <Chip
          key={status}
          label={status ? STATUS_LABELS[status] : 'All'}
          isSelected={status === filter.status}
          onPress={() => onChange({ ...filter, status })}
        />
      ))}

      <MenuSheet
        state={platformMenu}
        title="Platform"
        items={[null, ...PLATFORMS].map((platform) => ({
          label: platform ? PLATFORM_NAMES[platform] : 'All platforms',
          icon: platform ?? LayoutGrid,
          isSelected: platform === filter.platform,
          onSelect: () => onChange({ ...filter, platform }),
        }))}
      />
    </ChipScroller>
  );
}
