import { type ReactNode, useLayoutEffect } from 'react';

import { ToolInputsScreen } from '../../components/generation/tool/ToolInputsScreen.tsx';
import { TopicField } from '../../components/generation/tool/TopicField.tsx';
import { useTool } from '../../components/generation/tool/useTool.ts';
import { PlatformPicker } from '../../components/PlatformPicker.tsx';
import { useAccount } from '../../data/account/AccountContext.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Section } from '../../ui/SectionHeader.tsx';

import { BuilderOutput } from './BuilderOutput.tsx';
import { BUILDER } from './builderState.ts';
import { OutputTypePicker, TonePicker } from './OptionPickers.tsx';
import { TemplatePicker } from './TemplatePicker.tsx';
import { TrendBadge } from './TrendBadge.tsx';
import { prefillFromTrend, removeFinishedTrend } from './trendInputs.ts';
import { createSubmission, useBuilderOptions } from './useBuilderOptions.ts';
import { WriteManuallyButton } from './WriteManuallyButton.tsx';

export function PostBuilderScreen({ route }: ScreenProps<'PostBuilder'>): ReactNode {
  const { localStore } = useAccount();
  const options = useBuilderOptions();
  const controller = useTool(BUILDER, (topic) => createSubmission(topic, options));
  const { trend, updateOptions } = options;

  const trendId = route.params?.trendId;
  useLayoutEffect(() => {
    if (trendId === undefined) removeFinishedTrend(localStore);
    else prefillFromTrend(localStore, trendId);
  }, [localStore, trendId]);

  function removeTrend(): void {
    updateOptions({ trend: null });
  }

  if (controller.source) {
    return <BuilderOutput controller={controller} source={controller.source} />;
  }

  return (
    <ToolInputsScreen
      title="Post Builder"
      controller={controller}
      optionsError={options.outputTypes.length === 0 ? 'Pick at least one thing to write.' : null}
      secondaryAction={<WriteManuallyButton {...options} />}
    >
      <TopicField
        definition={BUILDER.topic}
        placeholder="What’s this post about?"
        badge={trend && <TrendBadge trend={trend} onRemove={removeTrend} />}
        onClear={removeTrend}
        onUndoClear={() => updateOptions({ trend })}
      />
      <Section title="Platform">
        <PlatformPicker
          value={options.platform}
          onChange={(platform) => updateOptions({ platform })}
        />
      </Section>
      <OutputTypePicker {...options} />
      <TonePicker {...options} />
      <TemplatePicker {...options} />
    </ToolInputsScreen>
  );
}
