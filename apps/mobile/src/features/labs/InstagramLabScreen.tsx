import type { InstagramFormat } from '@creator-planner/core/generation/igLab';
import {
  completeInstagramPost,
  convertInstagramPost,
} from '@creator-planner/core/generation/instagramPost';
import type { ReactNode } from 'react';

import { CaptionCard } from '../../components/generation/cards/CaptionCard.tsx';
import { CarouselCard } from '../../components/generation/cards/CarouselCard.tsx';
import { HookCard } from '../../components/generation/cards/HookCard.tsx';
import { defineTool } from '../../components/generation/tool/defineTool.ts';
import { SaveDraftButton } from '../../components/generation/tool/SaveDraftButton.tsx';
import { ToolInputsScreen } from '../../components/generation/tool/ToolInputsScreen.tsx';
import { ToolOutputScreen } from '../../components/generation/tool/ToolOutputScreen.tsx';
import { TopicField } from '../../components/generation/tool/TopicField.tsx';
import { useTool } from '../../components/generation/tool/useTool.ts';
import { useAccount } from '../../data/account/AccountContext.ts';
import type { LocalValue } from '../../data/account/LocalStore.ts';
import { useLocalValue } from '../../data/useLocalValue.ts';

import { FORMAT_OPTIONS, FormatPicker } from './instagram/FormatPicker.tsx';
import { HashtagCard } from './instagram/HashtagCard.tsx';
import { ShotListCard } from './instagram/ShotListCard.tsx';

const INSTAGRAM_LAB = defineTool<'ig_lab'>('instagramLab', completeInstagramPost);
const SELECTED_FORMAT: LocalValue<InstagramFormat> = {
  key: 'instagramLab/format',
  defaultValue: 'reel',
};

export function InstagramLabScreen(): ReactNode {
  const { localStore } = useAccount();
  const selectedFormat = useLocalValue(SELECTED_FORMAT);
  const controller = useTool(INSTAGRAM_LAB, (topic) => ({
    request: { task: 'ig_lab', platform: 'instagram', inputs: { topic, format: selectedFormat } },
  }));
  const { source, generation } = controller;

  if (!source) {
    return (
      <ToolInputsScreen title="Instagram Lab" controller={controller}>
        <TopicField definition={INSTAGRAM_LAB.topic} placeholder="What’s this post about?" />
        <FormatPicker
          value={selectedFormat}
          onChange={(format) => localStore.setValue(SELECTED_FORMAT, format)}
        />
      </ToolInputsScreen>
    );
  }

  const { format } = source.submission.request.inputs;

  return (
    <ToolOutputScreen
      title="Instagram Lab"
      controller={controller}
      source={source}
      summary={FORMAT_OPTIONS[format].name}
      primaryAction={
        <SaveDraftButton
          tool={INSTAGRAM_LAB}
          getContent={() => convertInstagramPost(source.getOutput(), format)}
          isDisabled={generation.isRunning}
        />
      }
    >
      <HookCard source={source} />
      <CaptionCard source={source} />
      <HashtagCard source={source} />
      {format === 'carousel' && <CarouselCard source={source} />}
      <ShotListCard source={source} isReel={format === 'reel'} />
    </ToolOutputScreen>
  );
}
