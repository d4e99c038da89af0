import { PROFILE_ID } from '@creator-planner/core/records/profile';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getNicheError, NicheField } from '../../components/profile/NicheField.tsx';
import { PlatformChecklist } from '../../components/profile/PlatformChecklist.tsx';
import { WeeklyTargetStepper } from '../../components/profile/WeeklyTargetStepper.tsx';
import { useAccount } from '../../data/account/AccountContext.ts';
import { useLocalSelector } from '../../data/useLocalValue.ts';
import { useProfile } from '../../data/useProfile.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { Note } from '../../ui/Note.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Section } from '../../ui/SectionHeader.tsx';
import { useSheet } from '../../ui/useSheet.ts';

import { getFormError, hasFormChanged, PROFILE_EDITS } from './profileForm.ts';

function NicheInput({ savedNiche }: { savedNiche: string }): ReactNode {
  const { localStore } = useAccount();
  const value = useLocalSelector(PROFILE_EDITS, (edits) => edits.niche ?? savedNiche);

  return (
    <NicheField
      value={value}
      error={getNicheError(value)}
      onChangeText={(niche) => localStore.updateValue(PROFILE_EDITS, { niche })}
    />
  );
}

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { store, localStore } = useAccount();
  const profile = useProfile();
  const discardConfirmation = useSheet();

  const editedPlatforms = useLocalSelector(PROFILE_EDITS, (edits) => edits.platforms);
  const editedTarget = useLocalSelector(PROFILE_EDITS, (edits) => edits.weeklyTarget);
  const hasEdits = useLocalSelector(PROFILE_EDITS, (edits) => Object.keys(edits).length > 0);
  const error = useLocalSelector(PROFILE_EDITS, (edits) => getFormError({ ...profile, ...edits }));

  function hasUnsavedChanges(): boolean {
    return hasFormChanged({ ...profile, ...localStore.getValue(PROFILE_EDITS) }, profile);
  }

  // `closeForm` navigates before the next render, so the callback reads the edits again.
  usePreventRemove(hasEdits, ({ data }) => {
    if (hasUnsavedChanges()) return discardConfirmation.open();

    localStore.setValue(PROFILE_EDITS, {});
    navigation.dispatch(data.action);
  });

  function closeForm(): void {
    localStore.setValue(PROFILE_EDITS, {});
    navigation.goBack();
  }

  function saveProfile(): void {
    const { niche = profile.niche, ...edits } = localStore.getValue(PROFILE_EDITS);
    if (hasUnsavedChanges()) {
      store.updateRecord('profile', PROFILE_ID, { ...edits, niche: niche.trim() });
    }
    closeForm();
  }

  const footer = (
    <>
      {error !== null && <Note text={error} />}
      <Button label="Save" disabled={error !== null} onPress={saveProfile} />
    </>
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader title="Edit profile" />
      <NicheInput savedNiche={profile.niche} />
      <Section title="Where you post">
        <PlatformChecklist
          value={editedPlatforms ?? profile.platforms}
          onChange={(platforms) => localStore.updateValue(PROFILE_EDITS, { platforms })}
        />
      </Section>
      <Section title="Weekly target">
        <WeeklyTargetStepper
          value={editedTarget ?? profile.weeklyTarget}
          onChange={(weeklyTarget) => localStore.updateValue(PROFILE_EDITS, { weeklyTarget })}
        />
      </Section>

      <ConfirmSheet
        state={discardConfirmation}
        title="Discard your changes?"
        message="Your profile will stay as it was."
        confirmLabel="Discard changes"
        isDestructive
        onConfirm={closeForm}
      />
    </Screen>
  );
}
