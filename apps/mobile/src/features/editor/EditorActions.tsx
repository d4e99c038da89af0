import { isDraftBlank } from '@creator-planner/core/drafts/draftContent';
import { buildFullPostText } from '@creator-planner/core/drafts/postText';
import { describeScheduleBlocker } from '@creator-planner/core/planner/describeScheduleBlocker';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gauge from 'lucide-react-native/icons/gauge';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ScheduleButton } from '../../components/schedule/ScheduleButton.tsx';
import { useAccount } from '../../data/account/AccountContext.ts';
import { useSharing } from '../../data/useSharing.ts';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { showToast } from '../../ui/toast.ts';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout.ts';

import { useDraftValue } from './useDraftValue.ts';

interface EditorActionsProps {
  draftId: string;
  canAudit: boolean;
}

export function EditorActions({ draftId, canAudit }: EditorActionsProps): ReactNode {
  const { store } = useAccount();
  const navigation = useNavigation();
  const scheduleBlocker = useDraftValue(draftId, describeScheduleBlocker) ?? null;
  // A blank draft is not an error. The footer's status line explains its disabled buttons.
  const isBlank = useDraftValue(draftId, isDraftBlank);
  const { shareText } = useSharing();
  const isCompact = useIsCompactLayout();

  function sharePost(): void {
    const draft = store.getRecord('drafts', draftId);
    const text = draft && buildFullPostText(draft);
    if (text) shareText(text);
    else showToast({ message: 'Write something to share first.' });
  }

  function openAudit(): void {
    Keyboard.dismiss();
    navigation.navigate('PostAudit', { draftId });
  }

  return (
    <>
      {scheduleBlocker !== null && !isBlank && (
        <Text variant="caption" color="danger">
          {scheduleBlocker}
        </Text>
      )}
      <ButtonRow>
        <IconButton icon={Share} label="Share" onPress={sharePost} />
        <Button
          label="Audit"
          icon={isCompact ? undefined : Gauge}
          variant="secondary"
          shouldGrow
          disabled={!canAudit}
          onPress={openAudit}
        />
        <ScheduleButton
          draftId={draftId}
          icon={isCompact ? undefined : CalendarDays}
          isDisabled={scheduleBlocker !== null}
        />
      </ButtonRow>
    </>
  );
}
