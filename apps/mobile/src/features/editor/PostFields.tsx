import { MAX_YOUTUBE_TITLE_LENGTH } from '@creator-planner/core/drafts/postLength';
import { buildPostText } from '@creator-planner/core/drafts/postText';
import { getFieldName } from '@creator-planner/core/drafts/textAddress';
import type { Platform } from '@creator-planner/core/platforms';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '../../ui/Card.tsx';
import { LengthCounter } from '../../ui/LengthCounter.tsx';
import { Text } from '../../ui/Text.tsx';
import type { TextInputHandle } from '../../ui/TextInput.tsx';
import { spacing } from '../../ui/tokens.ts';

import { DraftInput, type DraftInputProps } from './DraftInput.tsx';
import { InsertButton } from './InsertButton.tsx';
import { useDraftValue } from './useDraftValue.ts';

interface PostFieldsProps {
  draftId: string;
  platform: Platform;
}

interface LabelledInputProps extends PostFieldsProps, Omit<DraftInputProps, 'label'> {
  /** Displayed after the label. */
  accessory?: ReactNode;
}

function LabelledInput({ platform, accessory, ...props }: LabelledInputProps): ReactNode {
  const label = getFieldName(props.address, platform);

  return (
    <>
      <View style={styles.labelRow}>
        <Text aria-hidden variant="label" color="textSecondary">
          {label}
        </Text>
        {accessory}
      </View>
      <DraftInput label={label} {...props} />
    </>
  );
}

/** Renders nothing on a platform without titles. */
function TitleCounter({ draftId }: { draftId: string }): ReactNode {
  const length = useDraftValue(draftId, (draft) => buildPostText(draft).title?.length);
  if (length === undefined) return null;
  return <LengthCounter length={length} maxLength={MAX_YOUTUBE_TITLE_LENGTH} />;
}

export function PostFields(props: PostFieldsProps): ReactNode {
  const { draftId, platform } = props;
  const bodyRef = useRef<TextInputHandle>(null);

  return (
    <Card variant="rows" style={styles.card}>
      <LabelledInput
        {...props}
        address={{ field: 'hook' }}
        variant="heading"
        placeholder={platform === 'youtube' ? 'Name your video' : 'What stops the scroll?'}
        nextInputRef={bodyRef}
        accessory={
          <>
            <TitleCounter draftId={draftId} />
            <InsertButton draftId={draftId} />
          </>
        }
      />
      <Divider />
      <LabelledInput
        {...props}
        ref={bodyRef}
        address={{ field: 'body' }}
        placeholder="Say it the way you’d tell a friend. Hashtags go at the end."
        style={styles.body}
      />
      <Divider />
      <LabelledInput
        {...props}
        address={{ field: 'cta' }}
        placeholder="What should people do next?"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  // Above the input, which the Insert button's touch target overlaps.
  labelRow: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: 13,
  },
  body: { minHeight: 96 },
});
