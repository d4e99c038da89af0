import type { Platform } from '@creator-planner/core/platforms';

import { useProfile } from './useProfile.ts';

/** The platform that a new post starts with. */
export function useDefaultPlatform(): Platform {
  return useProfile().platforms[0] ?? 'instagram';
}
