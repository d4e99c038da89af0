import { describeAuditBlocker } from '@creator-planner/core/audit/describeAuditBlocker';
import { isDraftBlank } from '@creator-planner/core/drafts/draftContent';
import { MAX_POST_LENGTHS } from '@creator-planner/core/drafts/postLength';
import { buildPostText } from '@creator-planner/core/drafts/postText';
import type { Platform } from '@creator-planner/core/platforms';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useIsOnline } from '../../data/useIsOnline.ts';
import { useRecords } from '../../data/useRecords.ts';
import { Button } from '../../ui/Button.tsx';
import { LengthCounter } from '../../ui/LengthCounter.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';

import { EditorActions } from './EditorActions.tsx';
import { LiveTips } from './LiveTips.tsx';
import { useDraftValue } from './useDraftValue.ts';

interface EditorFooterProps {
  draftId: string;
  platform: Platform;
}

/** With less height above the keyboard, the buttons would leave only a few lines for writing. */
const MIN_HEIGHT_FOR_ACTIONS = 450;

function PostCounter({ draftId, platform }: EditorFooterProps): ReactNode {
  const length = useDraftValue(draftId, (draft) => buildPostText(draft).text.length) ?? 0;
  return <LengthCounter length={length} maxLength={MAX_POST_LENGTHS[platform]} />;
}

/** Returns why Audit is disabled. Offline, it still opens an audit that is on the device. */
function useAuditBlocker(draftId: string): string | null {
  const isBlank = useDraftValue(draftId, isDraftBlank);
  const lengthBlocker = useDraftValue(draftId, describeAuditBlocker);
  const hasAudit = useRecords('audits').some((audit) => audit.draftId === draftId);
  const isOnline = useIsOnline();

  if (isBlank) return 'Write something first.';
  return lengthBlocker ?? (isOnline || hasAudit ? null : 'Needs connection to audit.');
}

export function EditorFooter({ draftId, platform }: EditorFooterProps): ReactNode {
  const auditBlocker = useAuditBlocker(draftId);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { height, fontScale } = useWindowDimensions();

  const isKeyboardOpen = keyboardHeight > 0;
  const shouldShowActions =
    !isKeyboardOpen || (height - keyboardHeight) / fontScale >= MIN_HEIGHT_FOR_ACTIONS;

  return (
    <>
      <View style={styles.statusRow}>
        <View style={styles.messages}>
          <LiveTips draftId={draftId} shouldShowEmptyState={auditBlocker === null} />
          {shouldShowActions && auditBlocker !== null && (
            <Text variant="caption" color="textSecondary">
              {auditBlocker}
            </Text>
          )}
        </View>
        <PostCounter draftId={draftId} platform={platform} />
        {isKeyboardOpen && (
          <Button
            label="Done"
            variant="secondary"
            size="small"
            onPress={Keyboard.dismiss}
            style={styles.doneButton}
          />
        )}
      </View>

      {shouldShowActions && <EditorActions draftId={draftId} canAudit={auditBlocker === null} />}
    </>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  messages: { flex: 1, minWidth: '30%', gap: spacing.xs },
  doneButton: { marginVertical: -spacing.sm },
});
