import { getUsualTimes } from '@creator-planner/core/planner/usualTimes';
import type { SlotTime } from '@creator-planner/core/records/slot';
import { addDays, getIsoDate, getWeekStart } from '@creator-planner/core/time/calendar';
import { formatWeekRange } from '@creator-planner/core/time/dateText';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useScheduledPosts } from '../../data/drafts/useScheduledPosts.ts';
import { useNow } from '../../data/useNow.ts';
import { useTimeFormat } from '../../data/useTimeFormat.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { Chip, ChipGroup } from '../../ui/Chip.tsx';
import { Section } from '../../ui/SectionHeader.tsx';
import { SheetHeader } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout.ts';

import { DayPicker } from './DayPicker.tsx';
import { PeriodSwitcher } from './PeriodSwitcher.tsx';

interface SlotTimePickerProps {
  title: string;
  value: SlotTime;
  onChange: (slotTime: SlotTime) => void;
}

/** Sheet content that selects a week, a day and a time. */
export function SlotTimePicker({
  title,
  value: { date, time },
  onChange,
}: SlotTimePickerProps): ReactNode {
  const { TimePicker } = useServices();
  const posts = useScheduledPosts();
  const now = useNow();
  const { formatTime } = useTimeFormat();
  const isCompact = useIsCompactLayout();
  const [isTimePickerOpen, setIsTimePickerOpen] = useState(false);

  const timeOptions = Array.from(new Set([...getUsualTimes(posts), time])).sort();

  const weekSwitcher = (
    <PeriodSwitcher
      unit="week"
      onStep={(offset) => onChange({ date: addDays(date, 7 * offset), time })}
      style={styles.weekSwitcher}
    >
      <Text variant="label" color="textSecondary">
        {formatWeekRange(getWeekStart(date))}
      </Text>
    </PeriodSwitcher>
  );

  return (
    <>
      <SheetHeader title={title} accessory={weekSwitcher} />
      <DayPicker
        selectedDate={date}
        today={getIsoDate(now)}
        occupiedDates={new Set(posts.map((post) => post.date))}
        onChange={(nextDate) => onChange({ date: nextDate, time })}
      />

      <Section title={posts.length > 0 ? 'Your usual times' : 'Time'}>
        <ChipGroup>
          {timeOptions.map((option) => (
            <Chip
              key={option}
              label={formatTime(option)}
              isSelected={option === time}
              onPress={() => onChange({ date, time: option })}
            />
          ))}
          <Chip
            role="button"
            label="Other"
            aria-expanded={isTimePickerOpen}
            icon={isCompact ? undefined : Clock}
            onPress={() => setIsTimePickerOpen(!isTimePickerOpen)}
          />
        </ChipGroup>
      </Section>

      {isTimePickerOpen && (
        <TimePicker
          time={time}
          onChange={(nextTime) => onChange({ date, time: nextTime })}
          onClose={() => setIsTimePickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  weekSwitcher: { marginRight: -spacing.md },
});
