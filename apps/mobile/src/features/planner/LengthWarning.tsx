import { findLengthViolation } from '@creator-planner/core/drafts/postLength';
import type { ScheduledPost } from '@creator-planner/core/planner/scheduledPosts';
import { PLATFORM_NAMES } from '@creator-planner/core/platforms';
import { formatCount } from '@creator-planner/core/text/numberText';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useMemo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Note } from '../../ui/Note.tsx';

interface LengthWarningProps {
  post: ScheduledPost;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing unless the post is unposted and exceeds its platform's limit. */
export function LengthWarning({ post: { draft, posted }, style }: LengthWarningProps): ReactNode {
  const violation = useMemo(() => findLengthViolation(draft), [draft]);
  if (posted || !violation) return null;

  const partName = violation.part === 'title' ? 'Title' : 'Text';
  const excessText = formatCount(violation.excessLength, 'character');

  return (
    <View style={style}>
      <Note
        icon={CircleAlert}
        color="danger"
        text={`${partName} is ${excessText} too long for ${PLATFORM_NAMES[draft.platform]}`}
      />
    </View>
  );
}
