import { type Profile, PROFILE_ID } from '@creator-planner/core/records/profile';

import { useRecord } from './useRecords.ts';

export function useProfile(): Profile {
  const profile = useRecord('profile', PROFILE_ID);
  if (!profile) throw new Error('useProfile must be called after onboarding');
  return profile;
}
