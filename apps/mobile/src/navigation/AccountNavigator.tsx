import { PROFILE_ID } from '@creator-planner/core/records/profile';
import type { ReactNode } from 'react';

import { LAST_SYNCED_AT } from '../data/account/localValues.ts';
import { useLocalSelector } from '../data/useLocalValue.ts';
import { useStoreValue } from '../data/useRecords.ts';
import { AdaptDraftScreen } from '../features/adapt/AdaptDraftScreen.tsx';
import { AuditSourceScreen } from '../features/audit/AuditSourceScreen.tsx';
import { PostAuditScreen } from '../features/audit/PostAuditScreen.tsx';
import { PostBuilderScreen } from '../features/builder/PostBuilderScreen.tsx';
import { CarouselExportScreen } from '../features/carousel/CarouselExportScreen.tsx';
import { DraftsScreen } from '../features/create/DraftsScreen.tsx';
import { DiagnosticsEffects } from '../features/diagnostics/DiagnosticsEffects.tsx';
import { DraftEditorScreen } from '../features/editor/DraftEditorScreen.tsx';
import { ScriptEditorScreen } from '../features/editor/ScriptEditorScreen.tsx';
import { SlidesEditorScreen } from '../features/editor/SlidesEditorScreen.tsx';
import { FillWeekScreen } from '../features/fillWeek/FillWeekScreen.tsx';
import { InstagramLabScreen } from '../features/labs/InstagramLabScreen.tsx';
import { YouTubeLabScreen } from '../features/labs/YouTubeLabScreen.tsx';
import { LibraryItemEditorScreen } from '../features/library/LibraryItemEditorScreen.tsx';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen.tsx';
import { IdeaEditorScreen } from '../features/pipeline/IdeaEditorScreen.tsx';
import { PipelineScreen } from '../features/pipeline/PipelineScreen.tsx';
import { EditProfileScreen } from '../features/profile/EditProfileScreen.tsx';
import { SyncStatusScreen } from '../features/profile/SyncStatusScreen.tsx';
import { TimeZoneScreen } from '../features/profile/TimeZoneScreen.tsx';
import { ReminderEffects } from '../features/reminders/ReminderEffects.tsx';
import { FirstSyncScreen } from '../features/signIn/FirstSyncScreen.tsx';
import { TeleprompterScreen } from '../features/teleprompter/TeleprompterScreen.tsx';
import { TrendDetailScreen } from '../features/trends/TrendDetailScreen.tsx';
import { VoiceScreen } from '../features/voice/VoiceScreen.tsx';
import { WatchlistScreen } from '../features/watchlist/WatchlistScreen.tsx';

import {
  EDGE_BACK_GESTURE_OPTIONS,
  MODAL_SCREEN_OPTIONS,
  NO_HEADER_OPTIONS,
  PUSHED_SCREEN_OPTIONS,
  Stack,
} from './stack.tsx';
import { TabNavigator } from './TabNavigator.tsx';

function SetupNavigator(): ReactNode {
  // Only a completed pull shows whether the account has a profile from another device.
  const hasSynced = useLocalSelector(LAST_SYNCED_AT, (timestamp) => timestamp !== null);

  return (
    <Stack.Navigator screenOptions={NO_HEADER_OPTIONS}>
      {hasSynced ? (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      ) : (
        <Stack.Screen name="FirstSync" component={FirstSyncScreen} />
      )}
    </Stack.Navigator>
  );
}

/** The screens of a signed-in account. Each sets its own title with `ScreenHeader`. */
export function AccountNavigator(): ReactNode {
  const hasProfile = useStoreValue((store) => store.getRecord('profile', PROFILE_ID) !== undefined);
  if (!hasProfile) return <SetupNavigator />;

  return (
    <>
      <Stack.Navigator screenOptions={PUSHED_SCREEN_OPTIONS}>
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ ...NO_HEADER_OPTIONS, title: 'Home' }}
        />
        <Stack.Screen name="TrendDetail" component={TrendDetailScreen} />
        <Stack.Screen name="Watchlist" component={WatchlistScreen} />
        <Stack.Screen name="Drafts" component={DraftsScreen} />
        <Stack.Screen name="PostBuilder" component={PostBuilderScreen} />
        <Stack.Screen name="AdaptDraft" component={AdaptDraftScreen} />
        <Stack.Screen
          name="Pipeline"
          component={PipelineScreen}
          options={EDGE_BACK_GESTURE_OPTIONS}
        />
        <Stack.Screen name="InstagramLab" component={InstagramLabScreen} />
        <Stack.Screen name="YouTubeLab" component={YouTubeLabScreen} />
        <Stack.Screen name="DraftEditor" component={DraftEditorScreen} />
        <Stack.Screen name="CarouselExport" component={CarouselExportScreen} />
        <Stack.Screen name="AuditSource" component={AuditSourceScreen} />
        <Stack.Screen name="PostAudit" component={PostAuditScreen} />
        <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
        <Stack.Screen name="Voice" component={VoiceScreen} />
        <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />

        <Stack.Group screenOptions={MODAL_SCREEN_OPTIONS}>
          <Stack.Screen name="IdeaEditor" component={IdeaEditorScreen} />
          <Stack.Screen name="SlidesEditor" component={SlidesEditorScreen} />
          <Stack.Screen name="ScriptEditor" component={ScriptEditorScreen} />
          <Stack.Screen name="FillWeek" component={FillWeekScreen} />
          <Stack.Screen name="LibraryItemEditor" component={LibraryItemEditorScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen
            name="Teleprompter"
            component={TeleprompterScreen}
            options={NO_HEADER_OPTIONS}
          />
        </Stack.Group>
      </Stack.Navigator>

      <ReminderEffects />
      <DiagnosticsEffects />
    </>
  );
}
