import { formatTimeZone } from '@creator-planner/core/time/dateText';
import type { ReactNode } from 'react';

import { useNow } from '../../data/useNow.ts';
import { useTimeFormat } from '../../data/useTimeFormat.ts';
import { RadioRow } from '../../ui/RadioRow.tsx';

import type { TimeZoneOption } from './searchTimeZones.ts';

interface TimeZoneRowProps {
  option: TimeZoneOption;
  isDeviceZone: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function TimeZoneRow({ option, isDeviceZone, ...props }: TimeZoneRowProps): ReactNode {
  const { formatTime } = useTimeFormat();
  const localNow = useNow().setZone(option.name).setLocale('en-US');
  const offsetText = localNow.offset === 0 ? 'GMT' : `GMT${localNow.toFormat('Z')}`;
  const details = [isDeviceZone ? 'This phone' : option.country, offsetText];

  return (
    <RadioRow
      label={formatTimeZone(option.name)}
      description={details.filter(Boolean).join(' · ')}
      value={formatTime(localNow.toFormat('HH:mm'))}
      {...props}
    />
  );
}
