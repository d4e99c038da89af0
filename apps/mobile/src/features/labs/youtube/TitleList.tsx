import { createBlankContent } from '@creator-planner/core/drafts/draftContent';
import { toggleOption } from '@creator-planner/core/generation/toggleOption';
import type { VideoIdeas } from '@creator-planner/core/generation/videoIdeas';
import { MAX_LAB_TITLE_LENGTH } from '@creator-planner/core/generation/ytLab';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type OutputSource,
  useOutputField,
} from '../../../components/generation/cards/outputSource.ts';
import { OutputText } from '../../../components/generation/cards/OutputText.tsx';
import { WritingBadge } from '../../../components/generation/cards/WritingBadge.tsx';
import { useOpenDraft } from '../../../components/generation/tool/useOpenDraft.ts';
import { useSharing } from '../../../data/useSharing.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { RowGroup } from '../../../ui/ListRow.tsx';
import { MenuSheet } from '../../../ui/MenuSheet.tsx';
import { Section } from '../../../ui/SectionHeader.tsx';
import { Skeleton } from '../../../ui/Skeleton.tsx';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { useSheet } from '../../../ui/useSheet.ts';

import { StarButton } from './StarButton.tsx';
import { YOUTUBE_LAB } from './youTubeLabTool.ts';

const SKELETON_WIDTHS = ['80%', '90%', '65%', '75%', '85%'] as const;

export function TitleList({ source }: { source: OutputSource<VideoIdeas> }): ReactNode {
  const { copyText } = useSharing();
  const openDraft = useOpenDraft(YOUTUBE_LAB);
  const titleMenu = useSheet<string>();
  const titles = useOutputField(source, 'titles');
  const starredTitles = useOutputField(source, 'starredTitles');

  const isWriting = source.activeField === 'titles';
  const skeletonWidths = source.phase === 'streaming' ? SKELETON_WIDTHS.slice(titles.length) : [];
  const menuTitle = titleMenu.value ?? '';

  function toggleStar(title: string): void {
    source.editOutput({ starredTitles: toggleOption(titles, starredTitles, title) });
  }

  return (
    <Section title="Titles" accessory={isWriting && <WritingBadge />}>
      <RowGroup>
        {titles.map((title, index) => (
          <View key={index} style={styles.row}>
            <Touchable
              accessibilityHint="Start a draft or copy"
              onPress={() => titleMenu.open(title)}
              style={styles.button}
            >
              <OutputText
                text={title}
                variant="rowTitle"
                isWriting={isWriting && index === titles.length - 1}
              />
              <View style={styles.details}>
                <Text variant="caption" color="textSecondary">
                  {`${title.length}/${MAX_LAB_TITLE_LENGTH} characters`}
                </Text>
                <Icon source={Ellipsis} size={18} color="textSecondary" />
              </View>
            </Touchable>
            <StarButton
              itemText={title}
              isStarred={starredTitles.includes(title)}
              onPress={() => toggleStar(title)}
            />
          </View>
        ))}
        {skeletonWidths.map((width) => (
          <View key={width} style={styles.skeleton}>
            <Skeleton width={width} />
            <Skeleton width="30%" />
          </View>
        ))}
      </RowGroup>

      <MenuSheet
        state={titleMenu}
        title={menuTitle}
        items={[
          source.phase === 'complete' && {
            label: 'Start a draft with this title',
            icon: SquarePen,
            onSelect: () => openDraft({ ...createBlankContent('youtube'), hook: menuTitle }),
          },
          { label: 'Copy title', icon: Copy, onSelect: () => copyText(menuTitle) },
        ]}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  button: { flex: 1, gap: 2, paddingVertical: spacing.md, paddingLeft: spacing.md },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  skeleton: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
});
