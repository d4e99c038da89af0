import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../ui/Text.tsx';
import { TextField } from '../../../ui/TextField.tsx';
import { createStyles } from '../../../ui/theme.ts';
import { radii, spacing } from '../../../ui/tokens.ts';

import { OutputText } from './OutputText.tsx';

interface RowContent {
  heading: string;
  text: string;
}

interface OutputRowProps extends RowContent {
  /** A number or a start time. */
  marker: string;
  isWriting: boolean;
}

/** One slide, script section or shot. */
export function OutputRow({ marker, heading, text, isWriting }: OutputRowProps): ReactNode {
  const styles = useStyles();

  return (
    <View accessible style={styles.row}>
      <View style={styles.marker}>
        <Text variant="badge" color="textSecondary" style={styles.markerText}>
          {marker}
        </Text>
      </View>
      <View style={styles.texts}>
        <OutputText text={heading} variant="bodyStrong" isWriting={isWriting && text === ''} />
        <OutputText text={text} isWriting={isWriting} />
      </View>
    </View>
  );
}

interface OutputRowEditorProps {
  label: string;
  row: RowContent;
  onChange: (row: RowContent) => void;
}

export function OutputRowEditor({ label, row, onChange }: OutputRowEditorProps): ReactNode {
  return (
    <View style={useStyles().fields}>
      <TextField
        label={label}
        variant="rowTitle"
        value={row.heading}
        onChangeText={(heading) => onChange({ ...row, heading })}
        multiline
      />
      <TextField
        label={`${label} text`}
        isLabelHidden
        placeholder="Text"
        value={row.text}
        onChangeText={(text) => onChange({ ...row, text })}
        multiline
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  marker: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceMuted,
  },
  // Digits of equal width keep the texts of consecutive rows aligned.
  markerText: { fontVariant: ['tabular-nums'] },
  texts: { flex: 1 },
  fields: { gap: 6 },
}));
