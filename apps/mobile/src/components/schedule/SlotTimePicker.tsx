import { getUsualTimes } from '@creator-planner/core/planner/usualTimes';
import type { SlotTime } from '@creator-planner/core/records/slot';
import { addDays, getIsoDate, getWeekStart } from '@creator-planner/core/time/calendar';
import { formatWeekRange } from '@creator-planner/core/time/dateText';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../data/useNow.ts';
import { useRecords } from '../../data/useRecords.ts';
import { useTimeFormat } from '../../data/useTimeFormat.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { Chip, ChipGroup } from '../../ui/Chip.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Section } from '../../ui/SectionHeader.tsx';
import { SheetHeader } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';

import { DayPicker } from './DayPicker.tsx';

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
  const slots = useRecords('slots');
  const now = useNow();
  const { formatTime } = useTimeFormat();
  const [isTimePickerOpen, setIsTimePickerOpen] = useState(false);

  const timeOptions = Array.from(new Set([...getUsualTimes(slots), time])).sort();

  const weekSwitcher = (
    <View style={styles.weekSwitcher}>
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
        variant="plain"
        onPress={() => onChange({ date: addDays(date, -7), time })}
      />
      <Text variant="label" color="textSecondary">
        {formatWeekRange(getWeekStart(date))}
      </Text>
      <IconButton
        icon={ChevronRight}
        label="Next week"
        variant="plain"
        onPress={() => onChange({ date: addDays(date, 7), time })}
      />
    </View>
  );

  return (
    <>
      <SheetHeader title={title} accessory={weekSwitcher} />
      <DayPicker
        selectedDate={date}
        today={getIsoDate(now)}
        occupiedDates={new Set(slots.map((slot) => slot.date))}
        onChange={(nextDate) => onChange({ date: nextDate, time })}
      />

      <Section title={slots.length > 0 ? 'Your usual times' : 'Time'}>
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
            icon={Clock}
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
  weekSwitcher: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
});
