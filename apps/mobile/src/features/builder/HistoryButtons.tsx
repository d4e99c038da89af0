import type { OutputType } from '@creator-planner/core/generation/build';
import {
  type BuiltPost,
  redoRevision,
  undoRevision,
} from '@creator-planner/core/generation/builtPost';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type OutputSource,
  useOutputField,
} from '../../components/generation/cards/outputSource.ts';
import { Button } from '../../ui/Button.tsx';
import { spacing } from '../../ui/tokens.ts';

interface HistoryButtonsProps {
  type: OutputType;
  source: OutputSource<BuiltPost>;
}

/** Steps through the versions of a regenerated card. Every version keeps its edits. */
export function HistoryButtons({ type, source }: HistoryButtonsProps): ReactNode {
  const { undoStack, redoStack } = useOutputField(source, 'histories')[type];

  return (
    <View style={styles.row}>
      {undoStack.length > 0 && (
        <Button
          label="Undo"
          aria-label={`Undo new ${type}`}
          icon={Undo2}
          variant="plain"
          size="small"
          onPress={() => source.editOutput(undoRevision(source.getOutput(), type))}
        />
      )}
      {redoStack.length > 0 && (
        <Button
          label="Redo"
          aria-label={`Redo new ${type}`}
          icon={Redo2}
          variant="plain"
          size="small"
          onPress={() => source.editOutput(redoRevision(source.getOutput(), type))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives full touch targets without making the card's header taller.
  row: { flexDirection: 'row', gap: spacing.md, marginVertical: -6 },
});
