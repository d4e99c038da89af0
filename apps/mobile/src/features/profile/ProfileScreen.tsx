import { PROFILE_ID } from '@creator-planner/core/records/profile';
import { formatCount } from '@creator-planner/core/text/numberText';
import { formatTimeZone } from '@creator-planner/core/time/dateText';
import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import type { ReactNode } from 'react';

import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { PrivacySettings } from '../../components/profile/PrivacySettings.tsx';
import { useAccount } from '../../data/account/AccountContext.ts';
import { useProfile } from '../../data/useProfile.ts';
import { useRecords } from '../../data/useRecords.ts';
import { ListRow, RowGroup } from '../../ui/ListRow.tsx';
import { Note } from '../../ui/Note.tsx';
import { Section } from '../../ui/SectionHeader.tsx';
import { TabScreen } from '../../ui/TabScreen.tsx';

import { DeleteAccountRow } from './DeleteAccountRow.tsx';
import { ExportRow } from './ExportRow.tsx';
import { ProfileCard } from './ProfileCard.tsx';
import { RemindersRow } from './RemindersRow.tsx';
import { SignOutRow } from './SignOutRow.tsx';
import { useSyncSummary } from './useSyncSummary.ts';

function SyncRow(): ReactNode {
  const navigation = useNavigation();
  const { icon, shortTitle } = useSyncSummary();

  return (
    <ListRow
      icon={icon}
      label="Sync"
      value={shortTitle}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}

export function ProfileScreen(): ReactNode {
  const { email, store } = useAccount();
  const navigation = useNavigation();
  const profile = useProfile();
  const sampleCount = useRecords('voice').length;

  return (
    <TabScreen title="Profile" subtitle={email}>
      <OfflineBanner />
      <ProfileCard profile={profile} onPress={() => navigation.navigate('EditProfile')} />

      <Section title="Planning and writing">
        <RowGroup>
          <RemindersRow />
          <ListRow
            icon={Globe}
            label="Time zone"
            value={formatTimeZone(profile.timezone)}
            onPress={() => navigation.navigate('TimeZone')}
          />
          <ListRow
            icon={MicVocal}
            label="Your voice"
            value={sampleCount > 0 ? formatCount(sampleCount, 'sample') : 'Not set'}
            onPress={() => navigation.navigate('Voice')}
          />
        </RowGroup>
      </Section>

      <Section title="Your data">
        <RowGroup>
          <SyncRow />
          <ExportRow />
          <SignOutRow />
        </RowGroup>
      </Section>

      <Section title="Privacy">
        <PrivacySettings
          isDiagnosticsOn={profile.diagnosticsOn}
          onDiagnosticsChange={(diagnosticsOn) =>
            store.updateRecord('profile', PROFILE_ID, { diagnosticsOn })
          }
        />
      </Section>

      <RowGroup>
        <DeleteAccountRow />
      </RowGroup>
      <Note text={'Logos by Font Awesome Free (CC BY 4.0).\nIcons by Lucide (ISC).'} />
    </TabScreen>
  );
}
