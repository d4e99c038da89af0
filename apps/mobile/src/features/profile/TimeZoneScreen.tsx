import { PROFILE_ID } from '@creator-planner/core/records/profile';
import Search from 'lucide-react-native/icons/search';
import { IANAZone } from 'luxon';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { useProfile } from '../../data/useProfile.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { CardSegment, getSegmentPosition } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { List, ListControls } from '../../ui/List.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { Text } from '../../ui/Text.tsx';

import { searchTimeZones } from './searchTimeZones.ts';
import { TimeZoneRow } from './TimeZoneRow.tsx';

// Validating a zone constructs an `Intl.DateTimeFormat`, so zones are validated page by page.
const PAGE_SIZE = 40;

export function TimeZoneScreen({ navigation }: ScreenProps<'TimeZone'>): ReactNode {
  const { store } = useAccount();
  const { timezone: selectedTimeZone } = useProfile();
  const { device } = useServices();
  const [deviceTimeZone] = useState(device.getTimeZone);
  const [query, setQuery] = useState('');
  const [loadedCount, setLoadedCount] = useState(PAGE_SIZE);
  const deferredQuery = useDeferredValue(query);

  const matches = useMemo(
    () => searchTimeZones(deferredQuery, [deviceTimeZone, selectedTimeZone]),
    [deferredQuery, deviceTimeZone, selectedTimeZone],
  );
  const options = useMemo(
    () => matches.slice(0, loadedCount).filter(({ name }) => IANAZone.create(name).isValid),
    [matches, loadedCount],
  );

  function loadNextPage(): void {
    if (loadedCount < matches.length) setLoadedCount(loadedCount + PAGE_SIZE);
  }

  function changeQuery(text: string): void {
    setQuery(text);
    setLoadedCount(PAGE_SIZE);
  }

  function selectTimeZone(timezone: string): void {
    if (timezone !== selectedTimeZone) store.updateRecord('profile', PROFILE_ID, { timezone });
    navigation.goBack();
  }

  return (
    <Screen isScrollable={false}>
      <ScreenHeader title="Time zone" />
      <ListControls>
        <SearchField label="Search city or country" value={query} onChangeText={changeQuery} />
        <Text variant="caption" color="textSecondary">
          Your week and reminders follow this zone. Scheduled posts keep their day and time.
        </Text>
      </ListControls>

      <List
        // The key resets the scroll offset when a search starts or ends.
        key={String(deferredQuery === '')}
        data={options}
        keyExtractor={({ name }) => name}
        onEndReached={loadNextPage}
        renderItem={({ item, index }) => (
          <CardSegment {...getSegmentPosition(index, options.length)}>
            <TimeZoneRow
              option={item}
              isDeviceZone={item.name === deviceTimeZone}
              isSelected={item.name === selectedTimeZone}
              onPress={() => selectTimeZone(item.name)}
            />
          </CardSegment>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title="No time zone matches"
            message="Try your country, or the largest city that shares your time."
            action={{ label: 'Show all time zones', onPress: () => changeQuery('') }}
          />
        }
      />
    </Screen>
  );
}
