import { FORMAT_OUTPUT_TYPES } from '@creator-planner/core/generation/formatOutputTypes';
import { deriveTopic } from '@creator-planner/core/generation/topic';

import { isSavedAsDraft, showInputs } from '../../components/generation/toolState.ts';
import type { LocalStore } from '../../data/account/LocalStore.ts';
import { CACHED_FEED } from '../../data/trends/trendFeed.ts';
import { showToast } from '../../ui/toast.ts';

import { BUILDER, BUILDER_OPTIONS } from './builderState.ts';

/** Whether the creator typed the topic and has not saved a draft of it. */
function hasUnsavedTopic(localStore: LocalStore): boolean {
  const topic = localStore.getValue(BUILDER.topic).trim();
  const { trend } = localStore.getValue(BUILDER_OPTIONS);
  if (topic === '' || (trend && topic === deriveTopic([trend.title]))) return false;

  const { result } = localStore.getValue(BUILDER.state);
  return result?.submission.request.inputs.topic !== topic || !isSavedAsDraft(result);
}

/** Sets the inputs for a post on a trend. The last result is kept until the next one is ready. */
export function prefillFromTrend(localStore: LocalStore, trendId: string): void {
  const previousTopic = localStore.getValue(BUILDER.topic);
  const previousOptions = localStore.getValue(BUILDER_OPTIONS);
  // Returning to the same trend resumes the work on it.
  if (previousOptions.trend?.id === trendId && previousTopic !== '') return;

  const trend = localStore.getValue(CACHED_FEED).trends.find(({ id }) => id === trendId);
  if (!trend) {
    showToast({ message: 'That trend is no longer in your feed.' });
    return;
  }

  function restoreInputs(): void {
    localStore.setValue(BUILDER.topic, previousTopic);
    localStore.setValue(BUILDER_OPTIONS, previousOptions);
  }

  if (hasUnsavedTopic(localStore)) {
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
