import { getIsoDate } from '@creator-planner/core/time/calendar';
import { formatLongDate } from '@creator-planner/core/time/dateText';
import { useScrollToTop } from '@react-navigation/native';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../../../components/OfflineBanner.tsx';
import { useNow } from '../../../data/useNow.ts';
import { AddButton } from '../../../ui/AddButton.tsx';
import { Section, SectionAction } from '../../../ui/SectionHeader.tsx';
import { spacing } from '../../../ui/tokens.ts';
import type { PeriodViewProps } from '../periodViewProps.ts';
import { PostCard } from '../PostCard.tsx';
import { TimeZoneOffer } from '../TimeZoneOffer.tsx';

import { MonthCalendar } from './MonthCalendar.tsx';

export function MonthView({
  period,
  selection: { date: selectedDate },
  onSelectDate,
  sheets,
}: PeriodViewProps): ReactNode {
  const today = getIsoDate(useNow());
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollRef);

  const isTodaySelected = selectedDate === today;
  const dateText = formatLongDate(selectedDate);
  const selectedPosts = period.days.find((day) => day.date === selectedDate)?.posts ?? [];

  return (
    <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      <OfflineBanner />
      <TimeZoneOffer />
      <MonthCalendar
        month={period}
        selectedDate={selectedDate}
        today={today}
        onSelectDate={onSelectDate}
      />

      <Section
        title={isTodaySelected ? `Today, ${dateText}` : dateText}
        accessory={
          !isTodaySelected && (
            <SectionAction label="Back to today" onPress={() => onSelectDate(today)} />
          )
        }
      >
        <View style={styles.posts}>
          {selectedPosts.map((post) => (
            <PostCard key={post.draft.id} post={post} sheets={sheets} />
          ))}
          <AddButton
            label="Add a post"
            aria-label={`Add a post on ${dateText}`}
            onPress={() => sheets.openDraftPicker(selectedDate)}
          />
        </View>
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  posts: { gap: spacing.sm },
});
