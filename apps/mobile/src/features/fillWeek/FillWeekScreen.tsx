import { formatCount } from '@creator-planner/core/text/numberText';
import { addDays } from '@creator-planner/core/time/calendar';
import { formatWeekRange } from '@creator-planner/core/time/dateText';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';

import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { useProfile } from '../../data/useProfile.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { AddButton } from '../../ui/AddButton.tsx';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { PageTitle } from '../../ui/PageTitle.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { useSheet } from '../../ui/useSheet.ts';

import { AdjustTimeSheet } from './AdjustTimeSheet.tsx';
import { ProposalCard } from './ProposalCard.tsx';
import { ProposalFooter } from './ProposalFooter.tsx';
import { ReminderOffer } from './ReminderOffer.tsx';
import { type ProposalItem, useWeekProposal } from './useWeekProposal.ts';
import { WritingSuggestions } from './WritingSuggestions.tsx';

export function FillWeekScreen({ route, navigation }: ScreenProps<'FillWeek'>): ReactNode {
  const { weekStart } = route.params;
  const { weeklyTarget } = useProfile();
  const { postCount, freeSlotCount, items, adjustItem } = useWeekProposal(weekStart);
  const timeSheet = useSheet<ProposalItem>();

  function openPostBuilder(): void {
    navigation.navigate('PostBuilder');
  }

  const header = (
    <ScreenHeader title="Fill my week" subtitle={formatWeekRange(weekStart, 'LLLL')} />
  );

  if (freeSlotCount === 0) {
    return (
      <Screen>
        {header}
        <EmptyState
          icon={CalendarCheck}
          title={postCount >= weeklyTarget ? 'This week is planned' : 'This week is nearly over'}
          message="Get a head start on the next one."
          action={{
            label: 'Fill next week',
            onPress: () => navigation.setParams({ weekStart: addDays(weekStart, 7) }),
          }}
        />
      </Screen>
    );
  }

  if (items.length === 0) {
    return (
      <Screen footer={<Button label="Write a new post" onPress={openPostBuilder} />}>
        {header}
        <OfflineBanner />
        <PageTitle title={`${formatCount(freeSlotCount, 'post')} to write`}>
          No draft is ready to schedule yet. Write one, and we’ll find it a day.
        </PageTitle>
        <WritingSuggestions />
      </Screen>
    );
  }

  const missingDraftCount = freeSlotCount - items.length;
  const footer = (
    <ProposalFooter
      posts={items.filter((item) => item.isIncluded)}
      weekStart={weekStart}
      existingPostCount={postCount}
      onScheduled={() =>
        navigation.popTo('Tabs', { screen: 'Planner', params: { date: weekStart } })
      }
    />
  );

  return (
    <Screen footer={footer}>
      {header}
      <OfflineBanner />
      <PageTitle title="Here’s a plan">
        Your best drafts, spread over the week at your usual times. Tap a time to change it.
      </PageTitle>

      {items.map((item) => (
        <ProposalCard
          key={item.draft.id}
          item={item}
          onToggle={() => adjustItem(item.draft.id, { isIncluded: !item.isIncluded })}
          onChangeTime={() => timeSheet.open(item)}
        />
      ))}
      <ReminderOffer />
      {missingDraftCount > 0 && (
        <>
          <AddButton
            label={`Write ${missingDraftCount} more to fill the week`}
            onPress={openPostBuilder}
          />
          <WritingSuggestions />
        </>
      )}

      <AdjustTimeSheet
        state={timeSheet}
        onConfirm={(draftId, slotTime) => adjustItem(draftId, { slotTime, isIncluded: true })}
      />
    </Screen>
  );
}
