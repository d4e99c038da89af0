import { capitalizeText } from '@creator-planner/core/text/capitalizeText';
import { formatCount } from '@creator-planner/core/text/numberText';
import { findTips } from '@creator-planner/core/tips/findTips';
import type { Tip, TipFix } from '@creator-planner/core/tips/tip';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../data/account/AccountContext.ts';
import { updateDraftWithUndo } from '../../data/drafts/updateDraftWithUndo.ts';
import { useRecord } from '../../data/useRecords.ts';
import { Button } from '../../ui/Button.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { RowGroup } from '../../ui/ListRow.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { sizes, spacing, typography } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout.ts';
import { useSheet } from '../../ui/useSheet.ts';

/** Extends the footer's line of text to a full touch target. */
const LINE_PADDING = (sizes.touchTarget - typography.label.lineHeight) / 2;

const EMPTY_STATE = (
  <Text variant="caption" color="textSecondary">
    No tips right now
  </Text>
);

function TipRow({ tip, onFix }: { tip: Tip; onFix: () => void }): ReactNode {
  return (
    <View style={styles.row}>
      <IconTile icon={Lightbulb} tint="warning" size={36} />
      <View style={styles.texts}>
        <Text variant="rowTitle">{capitalizeText(tip.summary)}</Text>
        <Text color="textSecondary">{tip.message}</Text>
        {tip.fix && (
          <Button label={tip.fix.label} size="small" onPress={onFix} style={styles.fixButton} />
        )}
      </View>
    </View>
  );
}

interface LiveTipsProps {
  draftId: string;
  /** False if the footer has another message for this line. */
  shouldShowEmptyState: boolean;
}

/** The footer's line with the first tip, and the sheet that lists all of them. */
export function LiveTips({ draftId, shouldShowEmptyState }: LiveTipsProps): ReactNode {
  const { store } = useAccount();
  const sheet = useSheet();
  const isCompact = useIsCompactLayout();
  // Deferred, so that the typed character is displayed before the rules run.
  const draft = useDeferredValue(useRecord('drafts', draftId));
  const tips = useMemo(() => (draft ? findTips(draft) : []), [draft]);
  const [firstTip] = tips;
  const countText = formatCount(tips.length, 'tip');

  /** A pull can change the draft while the sheet closes, so the fix is computed again. */
  function findCurrentFix(kind: Tip['kind']): TipFix | undefined {
    const currentDraft = store.getRecord('drafts', draftId);
    return currentDraft && findTips(currentDraft).find((tip) => tip.kind === kind)?.fix;
  }

  function applyFix(kind: Tip['kind']): void {
    const fix = findCurrentFix(kind);
    if (fix)
      updateDraftWithUndo(store, { draftId, changes: fix.changes, message: 'Fixed in your draft' });
  }

  return (
    <>
      {firstTip && (
        <Touchable onPress={sheet.open} style={styles.line}>
          <Icon source={CircleAlert} size={16} color="warning" />
          <Text variant="label" color="warning" numberOfLines={1}>
            {isCompact ? countText : `${countText}: ${firstTip.summary}`}
          </Text>
        </Touchable>
      )}
      {!firstTip && shouldShowEmptyState && EMPTY_STATE}

      <Sheet state={sheet} title="Before you post">
        {firstTip ? (
          <RowGroup>
            {tips.map((tip) => (
              <TipRow
                key={tip.kind}
                tip={tip}
                onFix={() => sheet.close(() => applyFix(tip.kind))}
              />
            ))}
          </RowGroup>
        ) : (
          EMPTY_STATE
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: LINE_PADDING,
    marginVertical: -LINE_PADDING,
  },
  row: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  texts: { flex: 1, gap: 2 },
  fixButton: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
