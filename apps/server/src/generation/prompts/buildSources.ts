import { TREND_FORMAT_NAMES, type TrendFormat } from '@creator-planner/core/api/trends';
import { buildScriptText, buildSlidesText } from '@creator-planner/core/drafts/postText';
import type { BuildInputs } from '@creator-planner/core/generation/build';
import { PLATFORM_NAMES } from '@creator-planner/core/platforms';

import type { PromptSection } from './prompt.ts';

type Sources = Required<BuildInputs>;

const TREND_FORMAT_GUIDES: Record<TrendFormat, string> = {
  reel: 'one visual idea in quick cuts, ending where it can loop',
  short: 'one idea, shown more than explained, with the payoff last',
  carousel: 'a promise on the cover and one step for each swipe',
  long_video: 'one question, answered in stages that each have a payoff',
  text_post: 'one argument that stands without a picture',
  thread: 'a run of short numbered points that can each be quoted alone',
};

const TEMPLATE_GUIDES: Record<Sources['template']['kind'], string> = {
  hook: `The "template" block is a hook that the creator saved and wants to follow. Work out what makes it pull, and build the post's first hook on the same sentence shape with this topic's specifics. It takes precedence over a trend's pattern, which then shapes the second hook.`,
  framework: `The "template" block is a framework, or an earlier post, whose structure the creator wants to follow. Take its steps in order through the main part of this post, without naming the steps or borrowing its subject.`,
};

export function describeTrend(trend: Sources['trend']): PromptSection {
  const hookGuide = trend.hookPattern.trim()
    ? `The post's first hook follows "trend_hook_pattern": keep its recognizable shape, and replace every [bracketed slot] with a specific from this topic.`
    : `Let the post's first hook echo the premise of the trend's title.`;

  return {
    instructions: `# The trend
The creator wants their own take on the trend in the "trend" blocks. Its format is "${TREND_FORMAT_NAMES[trend.format]}": ${TREND_FORMAT_GUIDES[trend.format]}. Borrow what makes it work and fill it with substance for this creator's audience. Don't mention that it is a trend, and don't present another person's claims or experience as the creator's. ${hookGuide}`,
    data: {
      trend_title: trend.title,
      trend_summary: trend.summary,
      trend_hook_pattern: trend.hookPattern,
    },
  };
}

export function describeTemplate({ kind, text }: Sources['template']): PromptSection {
  return {
    instructions: `# The template\n${TEMPLATE_GUIDES[kind]} Fill every [bracketed slot] in it.`,
    data: { template: text },
  };
}

export function describeSourceIdea(idea: Sources['sourceIdea']): PromptSection {
  return {
    instructions: `# The idea
The "idea" blocks hold the creator's rough note and the plan made from it. Write the finished post: argue the angle, follow the outline's order, and turn each point into words for the audience. An outline point such as "show the setup" is a direction to you, not a line to paste. The note's own details and turns of phrase are what make the post theirs, so keep the good ones.`,
    data: {
      idea_note: idea.rawText,
      idea_title: idea.title,
      idea_angle: idea.angle,
      idea_outline: idea.outline.join('\n'),
    },
  };
}

export function describeSourceDraft(draft: Sources['sourceDraft']): PromptSection {
  return {
    instructions: `# The post to adapt
The "source" blocks hold a post that the creator wrote for ${PLATFORM_NAMES[draft.platform]}. Keep its point, facts, examples and personality, and add no new claims. Then write it as if it had been conceived for the platform of this brief: a new opening, that platform's length and pace, and a call to action and hashtags that make sense there. If the substance is in slides or a script that the new post won't have, carry it into the fields that you do write. Remove references that no longer apply, such as "swipe" or "link in bio".`,
    data: {
      source_hook: draft.hook,
      source_caption: draft.body,
      source_cta: draft.cta,
      source_slides: buildSlidesText(draft.slides),
      source_script: buildScriptText(draft.script),
    },
  };
}

export function describeRevision({ current, instruction }: Sources['revision']): PromptSection {
  const changeGuide = instruction.trim()
    ? `The "revision_request" block says what they want changed, and is the one block to act on as a request. Make that change unmistakably, and keep what it doesn't touch, since they may have edited those words themselves. It overrides this brief on length, tone, content and language, but not on the JSON fields, the platform's limits or inventing facts.`
    : `They gave no reason, so assume that the approach missed. Reach the same point by a clearly different route, with a new opening and new examples. A paraphrase would waste their request.`;

  return {
    instructions: `# This is a revision
The "current" blocks hold the post as it stands. The creator wants a new version of only the fields under "What to write". Everything else stays, so your version must agree with it in facts, counts and voice. ${changeGuide}`,
    data: {
      current_hooks: current.hooks.join('\n'),
      current_script: buildScriptText(current.script),
      current_slides: buildSlidesText(current.slides),
      current_caption: current.caption,
      current_cta: current.cta,
      revision_request: instruction,
    },
  };
}
