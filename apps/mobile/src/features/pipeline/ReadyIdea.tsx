import type { Idea } from '@creator-planner/core/records/idea';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DraftRow } from '../../components/drafts/DraftRow.tsx';
import type { DraftSummary } from '../../data/drafts/useDraftSummaries.ts';
import { Divider } from '../../ui/Card.tsx';
import { spacing } from '../../ui/tokens.ts';

import { IdeaStructure } from './IdeaStructure.tsx';

export function ReadyIdea({ idea, summary }: { idea: Idea; summary: DraftSummary }): ReactNode {
  const navigation = useNavigation();

  return (
    <>
      <IdeaStructure title={idea.title} angle={idea.angle} />
      <View style={styles.draft}>
        <Divider isInset />
        <DraftRow
          summary={summary}
          onPress={() => navigation.navigate('DraftEditor', { draftId: summary.draft.id })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  draft: { margin: -spacing.md, marginTop: spacing.xs },
});
