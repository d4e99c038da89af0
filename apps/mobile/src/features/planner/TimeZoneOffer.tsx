import { PROFILE_ID } from '@creator-planner/core/records/profile';
import { formatTimeZone } from '@creator-planner/core/time/dateText';
import { isDifferentTimeZone } from '@creator-planner/core/time/timeZones';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../data/account/AccountContext.ts';
import type { LocalValue } from '../../data/account/LocalStore.ts';
import { useLocalValue } from '../../data/useLocalValue.ts';
import { useNow } from '../../data/useNow.ts';
import { useProfile } from '../../data/useProfile.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Text } from '../../ui/Text.tsx';
import { showToast } from '../../ui/toast.ts';
import { spacing } from '../../ui/tokens.ts';

const DECLINED_TIME_ZONE: LocalValue<string | null> = {
  key: 'declinedTimeZone',
  defaultValue: null,
};

/** Renders nothing unless the device's time zone differs from the profile's. */
export function TimeZoneOffer(): ReactNode {
  const { store, localStore } = useAccount();
  const { timezone } = useProfile();
  const declinedTimeZone = useLocalValue(DECLINED_TIME_ZONE);
  // `now` changes on return to the foreground, so the device's zone is read again then.
  const now = useNow();
  const deviceTimeZone = useServices().device.getTimeZone();

  const shouldOffer = useMemo(
    () => deviceTimeZone !== declinedTimeZone && isDifferentTimeZone(deviceTimeZone, now),
    [deviceTimeZone, declinedTimeZone, now],
  );
  if (!shouldOffer) return null;

  const deviceZoneName = formatTimeZone(deviceTimeZone);

  function switchTimeZone(): void {
    store.updateRecord('profile', PROFILE_ID, { timezone: deviceTimeZone });
    showToast({ message: `Your Planner is now on ${deviceZoneName} time` });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={Globe} tint="warning" />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{`Your phone is on ${deviceZoneName} time`}</Text>
          <Text variant="caption" color="textSecondary">
            {`Your Planner uses ${formatTimeZone(timezone)} time. If you switch, posts keep their time of day.`}
          </Text>
        </View>
      </View>
      <ButtonRow>
        <Button
          label="Not now"
          variant="secondary"
          size="small"
          shouldGrow
          onPress={() => localStore.setValue(DECLINED_TIME_ZONE, deviceTimeZone)}
        />
        <Button
          label={`Switch to ${deviceZoneName}`}
          size="small"
          shouldGrow
          onPress={switchTimeZone}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
