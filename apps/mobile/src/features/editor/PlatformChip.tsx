import { type Platform, PLATFORM_NAMES, PLATFORMS } from '@creator-planner/core/platforms';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { Chip } from '../../ui/Chip.tsx';
import { MenuSheet } from '../../ui/MenuSheet.tsx';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout.ts';
import { useSheet } from '../../ui/useSheet.ts';

interface PlatformChipProps {
  draftId: string;
  platform: Platform;
}

export function PlatformChip({ draftId, platform }: PlatformChipProps): ReactNode {
  const { store } = useAccount();
  const isCompact = useIsCompactLayout();
  const menu = useSheet();

  return (
    <>
      <Chip
        role="button"
        label={PLATFORM_NAMES[platform]}
        aria-label={`Platform, ${PLATFORM_NAMES[platform]}`}
        icon={isCompact ? undefined : platform}
        iconColor={platform}
        trailingIcon={ChevronDown}
        onPress={menu.open}
      />
      <MenuSheet
        state={menu}
        title="Platform"
        items={PLATFORMS.map((option) => ({
          label: PLATFORM_NAMES[option],
          icon: option,
          isSelected: option === platform,
          onSelect: () => store.updateRecord('drafts', draftId, { platform: option }),
        }))}
      />
    </>
  );
}
