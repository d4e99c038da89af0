import type { Profile } from '@creator-planner/core/records/profile';

import { getNicheError } from '../../components/profile/NicheField.tsx';
import type { LocalValue } from '../../data/account/LocalStore.ts';

type ProfileForm = Pick<Profile, 'niche' | 'platforms' | 'weeklyTarget'>;

/** The fields changed since the last save. They may be invalid, so they stay out of the record. */
export const PROFILE_EDITS: LocalValue<Partial<ProfileForm>> = {
  key: 'profileEdits',
  defaultValue: {},
};

/** Returns why `form` cannot be saved, or null. */
export function getFormError({ niche, platforms }: ProfileForm): string | null {
  if (getNicheError(niche) !== null) return 'Fix your niche to save.';
  return platforms.length === 0 ? 'Pick at least one platform.' : null;
}

export function hasFormChanged(form: ProfileForm, profile: Profile): boolean {
  return (
    form.niche.trim() !== profile.niche ||
    [...form.platforms].sort().join() !== [...profile.platforms].sort().join() ||
    form.weeklyTarget !== profile.weeklyTarget
  );
}
