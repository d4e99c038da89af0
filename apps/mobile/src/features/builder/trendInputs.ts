import { FORMAT_OUTPUT_TYPES } from '@creator-planner/core/generation/formatOutputTypes';
import { deriveTopic } from '@creator-planner/core/generation/topic';

import { isSavedAsDraft, showInputs } from '../../components/generation/tool/toolActions.ts';
import type { LocalStore } from '../../data/account/LocalStore.ts';
import { CACHED_FEED } from '../../data/trends/trendFeed.ts';
import { showToast } from '../../ui/toast.ts';

import { BUILDER, BUILDER_OPTIONS, type SourceTrend } from './builderState.ts';

/** Whether `topic` is the one that `trend` pre-filled. */
export function isTrendTopic(topic: string, trend: SourceTrend | null): boolean {
  return trend !== null && topic.trim() === deriveTopic([trend.title]).trim();
}

/** Keeps the inputs and a result for this trend, but closes the result of another post. */
function resumeTrend(localStore: LocalStore, trendId: string): void {
  const { result } = localStore.getValue(BUILDER.state);
  if (result?.submission.sourceTrendId === trendId) return;
  localStore.updateValue(BUILDER.state, { isResultOpen: false });
}

/** Sets the inputs for a post on a trend. The last result is kept until the next one is ready. */
export function prefillFromTrend(localStore: LocalStore, trendId: string): void {
  const previousTopic = localStore.getValue(BUILDER.topic);
  const previousOptions = localStore.getValue(BUILDER_OPTIONS);
  const isTopicPrefilled = isTrendTopic(previousTopic, previousOptions.trend);
  if (isTopicPrefilled && previousOptions.trend?.id === trendId) {
    resumeTrend(localStore, trendId);
    return;
  }

  const trend = localStore.getValue(CACHED_FEED).trends.find(({ id }) => id === trendId);
  if (!trend) {
    showToast({ message: 'That trend is no longer in your feed.' });
    return;
  }

  function restoreInputs(): void {
    localStore.setValue(BUILDER.topic, previousTopic);
    localStore.setValue(BUILDER_OPTIONS, previousOptions);
  }

  if (!isTopicPrefilled && previousTopic.trim() !== '') {
    showToast({
      message: 'This trend replaced your topic',
      action: { label: 'Undo', onPress: restoreInputs },
    });
  }

  const { id, platform, title, format, summary, hookPattern } = trend;
  localStore.setValue(BUILDER.topic, deriveTopic([trend.title]));
  localStore.updateValue(BUILDER_OPTIONS, {
    platform,
    outputTypes: FORMAT_OUTPUT_TYPES[format],
    trend: { id, platform, title, format, summary, hookPattern },
    // A template left from an earlier post would take precedence over the trend's hook pattern.
    templateId: null,
  });
  showInputs(localStore, BUILDER);
}

/** Removes the trend from the inputs once its post is a draft, so it does not shape the next post. */
export function removeFinishedTrend(localStore: LocalStore): void {
  const { result } = localStore.getValue(BUILDER.state);
  const { trend } = localStore.getValue(BUILDER_OPTIONS);

  if (trend && result?.submission.sourceTrendId === trend.id && isSavedAsDraft(result)) {
    localStore.updateValue(BUILDER_OPTIONS, { trend: null });
  }
}
