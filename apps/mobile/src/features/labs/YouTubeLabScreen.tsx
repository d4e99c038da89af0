import type { ReactNode } from 'react';

import { ToolInputsScreen } from '../../components/generation/tool/ToolInputsScreen.tsx';
import { ToolOutputScreen } from '../../components/generation/tool/ToolOutputScreen.tsx';
import { TopicField } from '../../components/generation/tool/TopicField.tsx';
import { useTool } from '../../components/generation/tool/useTool.ts';

import { LabIntroduction } from './youtube/LabIntroduction.tsx';
import { SaveStarredButton } from './youtube/SaveStarredButton.tsx';
import { ThumbnailConcepts } from './youtube/ThumbnailConcepts.tsx';
import { TitleList } from './youtube/TitleList.tsx';
import { YOUTUBE_LAB } from './youtube/youTubeLabTool.ts';

export function YouTubeLabScreen(): ReactNode {
  const controller = useTool(YOUTUBE_LAB, (topic) => ({
    request: { task: 'yt_lab', platform: 'youtube', inputs: { topic } },
  }));
  const { source } = controller;

  if (!source) {
    return (
      <ToolInputsScreen title="YouTube Lab" controller={controller}>
        <TopicField definition={YOUTUBE_LAB.topic} placeholder="What’s your video about?" />
        <LabIntroduction />
      </ToolInputsScreen>
    );
  }

  return (
    <ToolOutputScreen
      title="YouTube Lab"
      controller={controller}
      source={source}
      summary="Titles and thumbnails"
      primaryAction={<SaveStarredButton source={source} />}
    >
      <ThumbnailConcepts source={source} />
      <TitleList source={source} />
    </ToolOutputScreen>
  );
}
