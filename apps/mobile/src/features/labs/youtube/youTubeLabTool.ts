import { completeVideoIdeas, type VideoIdeas } from '@creator-planner/core/generation/videoIdeas';

import { defineTool } from '../../../components/generation/toolState.ts';

export const YOUTUBE_LAB = defineTool<'yt_lab', VideoIdeas>('youTubeLab', completeVideoIdeas);
