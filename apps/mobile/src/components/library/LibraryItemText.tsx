import { getItemExcerpt, isHeadlineKind } from '@creator-planner/core/library/itemExcerpt';
import type { LibraryItem } from '@creator-planner/core/records/libraryItem';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDirectionStyle } from '../../ui/getDirectionStyle.ts';
import { TemplateText } from '../../ui/TemplateText.tsx';
import { spacing } from '../../ui/tokens.ts';

export function LibraryItemText({ item }: { item: LibraryItem }): ReactNode {
  const { title, text } = getItemExcerpt(item);

  return (
    <View style={styles.texts}>
      {title !== null && (
        <TemplateText
          text={title}
          variant="rowTitle"
          numberOfLines={2}
          style={getDirectionStyle(title)}
        />
      )}
      <TemplateText
        text={text}
        variant={isHeadlineKind(item.kind) ? 'subheading' : 'body'}
        color={title === null ? 'text' : 'textSecondary'}
        numberOfLines={5}
        style={getDirectionStyle(text)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
});
