import { getDraftTitle } from '@creator-planner/core/drafts/draftContent';
import { PLATFORM_NAMES } from '@creator-planner/core/platforms';
import { formatDate } from '@creator-planner/core/time/dateText';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreBadge } from '../../components/drafts/ScoreBadge.tsx';
import { useTimeFormat } from '../../data/useTimeFormat.ts';
import { BadgeRow } from '../../ui/Badge.tsx';
import { CheckCircle } from '../../ui/CheckCircle.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow, RowGroup } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

import type { ProposalItem } from './useWeekProposal.ts';

interface ProposalCardProps {
  item: ProposalItem;
  onToggle: () => void;
  onChangeTime: () => void;
}

export function ProposalCard({
  item: { draft, lastAudit, slotTime, isIncluded },
  onToggle,
  onChangeTime,
}: ProposalCardProps): ReactNode {
  const { formatTime } = useTimeFormat();
  const color = isIncluded ? 'text' : 'textSecondary';

  return (
    <RowGroup>
      <Touchable
        role="checkbox"
        aria-checked={isIncluded}
        accessibilityHint={`${PLATFORM_NAMES[draft.platform]} draft`}
        onPress={onToggle}
        style={styles.draft}
      >
        <IconTile icon={draft.platform} tint={isIncluded ? draft.platform : 'neutral'} />
        <View style={styles.texts}>
          <Text variant="rowTitle" color={color} numberOfLines={2}>
            {getDraftTitle(draft)}
          </Text>
          <BadgeRow>
            <ScoreBadge score={lastAudit?.creatorScore} />
          </BadgeRow>
        </View>
        <CheckCircle isChecked={isIncluded} />
      </Touchable>
      <ListRow
        icon={CalendarClock}
        label={formatDate(slotTime.date, 'cccc d')}
        value={formatTime(slotTime.time)}
        color={color}
        onPress={onChangeTime}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  draft: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
