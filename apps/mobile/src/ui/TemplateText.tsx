import { splitPlaceholders } from '@creator-planner/core/text/placeholders';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { Text, type TextProps } from './Text.tsx';
import { createStyles } from './theme.ts';

/** Displays text with each `[placeholder]` highlighted. */
export function TemplateText({ text, ...props }: TextProps & { text: string }): ReactNode {
  const styles = useStyles();

  return (
    <Text {...props}>
      {splitPlaceholders(text).map((segment, index) =>
        segment.isPlaceholder ? (
          <NativeText key={index} style={styles.placeholder}>
            {`\u00A0${segment.text}\u00A0`}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  placeholder: { backgroundColor: colors.accent, color: colors.onAccent },
}));
