import { PROFILE_ID } from '@creator-planner/core/records/profile';
import { type ReactNode, useState } from 'react';

import { getNicheError } from '../../components/profile/NicheField.tsx';
import { useAccount } from '../../data/account/AccountContext.ts';
import { useSessionController } from '../../data/session/SessionContext.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { Button } from '../../ui/Button.tsx';
import { Note } from '../../ui/Note.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { useAndroidBackButton } from '../../ui/useAndroidBackButton.ts';

import { StepProgress } from './StepProgress.tsx';
import { type Answers, NicheStep, PlatformsStep, TargetStep } from './steps.tsx';

const STEPS = ['niche', 'platforms', 'target'] as const;
type Step = (typeof STEPS)[number];

const INITIAL_ANSWERS: Answers = {
  niche: '',
  platforms: [],
  weeklyTarget: 3,
  diagnosticsOn: false,
};

function getStepError(step: Step | undefined, answers: Answers): string | null {
  if (step === 'niche') {
    return answers.niche === ''
      ? 'Type or pick a niche to continue.'
      : getNicheError(answers.niche);
  }
  if (step === 'platforms' && answers.platforms.length === 0) return 'Pick at least one platform.';
  return null;
}

export function OnboardingScreen(): ReactNode {
  const { store, getTimestamp } = useAccount();
  const { device } = useServices();
  const { signOut } = useSessionController();
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState(INITIAL_ANSWERS);

  const step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  const stepError = getStepError(step, answers);

  useAndroidBackButton(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  function changeAnswers(changes: Partial<Answers>): void {
    setAnswers({ ...answers, ...changes });
  }

  function confirmStep(): void {
    if (stepError) return;
    if (!isLastStep) return setStepIndex(stepIndex + 1);

    store.saveRecord('profile', {
      ...answers,
      id: PROFILE_ID,
      niche: answers.niche.trim(),
      timezone: device.getTimeZone(),
      remindersOn: false,
      createdAt: getTimestamp(),
    });
  }

  const footer = (
    <>
      {stepError !== null && <Note text={stepError} />}
      <Button
        label={isLastStep ? 'Agree and start' : 'Continue'}
        disabled={stepError !== null}
        onPress={confirmStep}
      />
    </>
  );

  return (
    <Screen key={step} hasHeader={false} footer={footer}>
      <StepProgress
        stepNumber={stepIndex + 1}
        stepCount={STEPS.length}
        onBack={stepIndex === 0 ? signOut : () => setStepIndex(stepIndex - 1)}
      />
      {step === 'niche' && (
        <NicheStep answers={answers} onChange={changeAnswers} onSubmit={confirmStep} />
      )}
      {step === 'platforms' && <PlatformsStep answers={answers} onChange={changeAnswers} />}
      {step === 'target' && <TargetStep answers={answers} onChange={changeAnswers} />}
    </Screen>
  );
}
