import { completeVideoIdeas } from '@creator-planner/core/generation/videoIdeas';

import { defineTool } from '../../../components/generation/tool/defineTool.ts';

export const YOUTUBE_LAB = defineTool<'yt_lab'>('youTubeLab', completeVideoIdeas);
