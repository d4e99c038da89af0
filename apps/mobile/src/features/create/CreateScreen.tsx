import { DAILY_GENERATION_LIMIT } from '@creator-planner/core/generation/quota';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { useRemainingGenerationCount } from '../../data/generation/useGenerationBlocker.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { TabScreen } from '../../ui/TabScreen.tsx';

import { PostBuilderCard } from './PostBuilderCard.tsx';
import { RecentDrafts } from './RecentDrafts.tsx';
import { ToolGrid } from './ToolGrid.tsx';
import { useStartBlankDraft } from './useStartBlankDraft.ts';

export function CreateScreen(): ReactNode {
  const remainingCount = useRemainingGenerationCount();
  const startBlankDraft = useStartBlankDraft();

  return (
    <TabScreen
      title="Create"
      subtitle={`${remainingCount} of ${DAILY_GENERATION_LIMIT} generations left today`}
      accessory={<IconButton icon={Plus} label="New blank draft" onPress={startBlankDraft} />}
    >
      <OfflineBanner />
      <PostBuilderCard />
      <ToolGrid />
      <RecentDrafts />
    </TabScreen>
  );
}
