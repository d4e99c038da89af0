import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Button } from '../../../ui/Button.tsx';
import { Card, Divider } from '../../../ui/Card.tsx';
import { SectionHeader } from '../../../ui/SectionHeader.tsx';
import { Skeleton } from '../../../ui/Skeleton.tsx';
import { Text } from '../../../ui/Text.tsx';
import { durations, spacing } from '../../../ui/tokens.ts';

import { type CardContent, OutputActions } from './OutputActions.tsx';
import type { OutputSource } from './outputSource.ts';
import { WritingBadge } from './WritingBadge.tsx';

/** The parts that let a card be regenerated on its own. */
export interface CardRevision {
  isDisabled: boolean;
  /** Displayed in the card's header. */
  historyButtons: ReactNode;
  renderForm: (closeForm: () => void) => ReactNode;
}

/** The props of a card that displays `Fields` of an output. */
export interface FieldsCardProps<Fields> {
  source: OutputSource<Fields>;
  revision?: CardRevision;
}

interface OutputCardProps extends CardContent {
  /** Follows the name in the header. */
  detail?: string;
  isWriting: boolean;
  /** Replaces `children` while the creator edits. Without it the card has no Edit action. */
  editor?: ReactNode;
  revision?: CardRevision;
  children: ReactNode;
  /** By default a card is empty if its `text` is. */
  isEmpty?: boolean;
}

const ENTER_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ translateY: spacing.sm }] } },
  animationDuration: durations.slow,
};

export function OutputCard(props: OutputCardProps): ReactNode {
  const { name, detail, source, text, isEmpty = text === '', isWriting, editor, revision } = props;
  const shouldReduceMotion = useReducedMotion();
  const [mode, setMode] = useState<'reading' | 'editing' | 'revising'>('reading');
  // A retried regeneration can start while the editor is open, and streaming text is not editable.
  const isEditing = mode === 'editing' && source.phase === 'complete';
  const hasDetail = detail !== undefined && !isEmpty && !isWriting && !isEditing;
  const isPending = isEmpty && source.phase === 'streaming';

  function renderContent(): ReactNode {
    if (isEditing) return editor;
    if (!isEmpty) return props.children;
    if (!isPending) return <Text color="textSecondary">Nothing written yet.</Text>;

    return (
      <View accessible role="progressbar" aria-label={`${name} to come`} style={styles.skeleton}>
        <Skeleton />
        <Skeleton width="70%" />
      </View>
    );
  }

  function renderFooter(): ReactNode {
    if (isWriting || (isEmpty && source.phase !== 'complete')) return null;
    if (isEditing) {
      return (
        <Button
          label="Done"
          variant="secondary"
          size="small"
          onPress={() => setMode('reading')}
          style={styles.done}
        />
      );
    }

    return (
      <>
        <Divider />
        {mode === 'revising' ? (
          revision?.renderForm(() => setMode('reading'))
        ) : (
          <OutputActions
            content={props}
            onEdit={editor ? () => setMode('editing') : undefined}
            onRegenerate={revision && (() => setMode('revising'))}
            isRegenerateDisabled={revision?.isDisabled}
          />
        )}
      </>
    );
  }

  return (
    <Animated.View style={!shouldReduceMotion && ENTER_ANIMATION}>
      <Card style={styles.card}>
        <SectionHeader
          title={hasDetail ? `${name} · ${detail}` : name}
          accessory={isWriting ? <WritingBadge /> : revision?.historyButtons}
        />
        <View style={styles.content}>{renderContent()}</View>
        {renderFooter()}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.sm, paddingBottom: 2 },
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: 14 },
  skeleton: { gap: spacing.md },
  done: { alignSelf: 'flex-end', marginTop: -spacing.sm, marginBottom: spacing.sm },
});
