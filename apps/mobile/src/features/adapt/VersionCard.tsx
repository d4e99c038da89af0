import { getDraftTitle } from '@creator-planner/core/drafts/draftContent';
import { PLATFORM_NAMES } from '@creator-planner/core/platforms';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { GenerationNotice } from '../../components/generation/GenerationNotice.tsx';
import { StreamingPost } from '../../components/generation/StreamingPost.tsx';
import { useRecord } from '../../data/useRecords.ts';
import { useTimeFormat } from '../../data/useTimeFormat.ts';
import { Badge, BadgeRow, PlatformBadge } from '../../ui/Badge.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';

import type { Adaptation } from './useAdaptations.ts';

interface VersionCardProps {
  draftId: string;
  isOriginal?: boolean;
  onEdit: () => void;
  onSchedule: () => void;
}

/** One platform's version of the post. */
export function VersionCard({
  draftId,
  isOriginal = false,
  onEdit,
  onSchedule,
}: VersionCardProps): ReactNode {
  const draft = useRecord('drafts', draftId);
  const slot = useRecord('slots', draftId);
  const { formatSlotTime } = useTimeFormat();
  if (!draft) return null;

  const draftName = `${PLATFORM_NAMES[draft.platform]} draft`;

  return (
    <Card>
      <BadgeRow>
        <PlatformBadge platform={draft.platform} />
        {isOriginal ? <Badge label="Original" /> : <Badge label="New draft" tint="accent" />}
      </BadgeRow>
      <Text variant="subheading" numberOfLines={2}>
        {getDraftTitle(draft)}
      </Text>
      <Text color="textSecondary" numberOfLines={2}>
        {draft.body}
      </Text>

      <ButtonRow>
        <Button
          label="Edit"
          aria-label={`Edit ${draftName}`}
          icon={Pencil}
          size="small"
          variant="secondary"
          onPress={onEdit}
        />
        <Button
          label={slot ? formatSlotTime(slot) : 'Schedule'}
          aria-label={
            slot ? `${draftName}, scheduled ${formatSlotTime(slot)}` : `Schedule ${draftName}`
          }
          icon={slot ? CalendarCheck : CalendarDays}
          size="small"
          variant={slot ? 'accent' : 'secondary'}
          shouldGrow
          onPress={onSchedule}
        />
      </ButtonRow>
    </Card>
  );
}

/** A version that is being written, or whose generation failed. */
export function PendingVersionCard({ adaptation }: { adaptation: Adaptation }): ReactNode {
  const { platform, generation, start } = adaptation;

  return (
    <Card>
      <BadgeRow>
        <PlatformBadge platform={platform} />
        {generation.isRunning && <Badge label="Writing" icon={Sparkles} tint="accent" />}
      </BadgeRow>
      {generation.isRunning && (
        <>
          <StreamingPost partial={generation.partial} />
          <Skeleton />
          <Skeleton width="60%" />
        </>
      )}
      <GenerationNotice generation={generation} onRetry={start} />
    </Card>
  );
}
