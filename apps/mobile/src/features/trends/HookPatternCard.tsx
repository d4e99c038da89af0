import type { Trend } from '@creator-planner/core/api/trends';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../data/account/AccountContext.ts';
import { saveToLibrary } from '../../data/library/libraryActions.ts';
import { useSharing } from '../../data/useSharing.ts';
import { Card } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { TemplateText } from '../../ui/TemplateText.tsx';
import { spacing } from '../../ui/tokens.ts';

export function HookPatternCard({ trend: { hookPattern, platform } }: { trend: Trend }): ReactNode {
  const account = useAccount();
  const { copyText } = useSharing();

  function saveHookPattern(): void {
    saveToLibrary(account, [{ kind: 'hook', text: hookPattern, tags: ['trend'], platform }]);
  }

  const actions = (
    <View style={styles.actions}>
      <IconButton
        icon={Copy}
        label="Copy hook pattern"
        variant="plain"
        onPress={() => copyText(hookPattern)}
      />
      <IconButton
        icon={Bookmark}
        label="Save to Library"
        variant="plain"
        onPress={saveHookPattern}
      />
    </View>
  );

  return (
    <Card style={styles.card}>
      <SectionHeader title="Hook pattern" accessory={actions} />
      <TemplateText text={hookPattern} variant="heading" style={styles.pattern} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  actions: { flexDirection: 'row', marginRight: -spacing.md },
  pattern: { lineHeight: 31 },
});
