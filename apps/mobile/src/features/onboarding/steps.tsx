import type { Profile } from '@creator-planner/core/records/profile';
import { capitalizeText } from '@creator-planner/core/text/capitalizeText';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { NicheField } from '../../components/profile/NicheField.tsx';
import { PlatformChecklist } from '../../components/profile/PlatformChecklist.tsx';
import { PrivacySettings } from '../../components/profile/PrivacySettings.tsx';
import { WeeklyTargetStepper } from '../../components/profile/WeeklyTargetStepper.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Chip, ChipGroup } from '../../ui/Chip.tsx';
import { PageTitle } from '../../ui/PageTitle.tsx';
import { Section } from '../../ui/SectionHeader.tsx';
import { Text } from '../../ui/Text.tsx';

export type Answers = Pick<Profile, 'niche' | 'platforms' | 'weeklyTarget' | 'diagnosticsOn'>;

interface StepProps {
  answers: Answers;
  onChange: (changes: Partial<Answers>) => void;
}

const SUGGESTED_NICHES = [
  'home fitness',
  'cooking',
  'skincare',
  'personal finance',
  'travel',
  'small business',
  'productivity',
  'career',
];

export function NicheStep({
  answers,
  onChange,
  onSubmit,
}: StepProps & { onSubmit: () => void }): ReactNode {
  return (
    <>
      <PageTitle title="What do you post about?">
        A few words are enough. Trends that match them come first.
      </PageTitle>
      <NicheField
        value={answers.niche}
        onChangeText={(niche) => onChange({ niche })}
        returnKeyType="next"
        onSubmitEditing={onSubmit}
      />
      <Section title="Or start from one of these">
        <ChipGroup>
          {SUGGESTED_NICHES.map((niche) => (
            <Chip
              key={niche}
              label={capitalizeText(niche)}
              isSelected={answers.niche === niche}
              onPress={() => onChange({ niche })}
            />
          ))}
        </ChipGroup>
      </Section>
    </>
  );
}

export function PlatformsStep({ answers, onChange }: StepProps): ReactNode {
  return (
    <>
      <PageTitle title="Where do you post?">
        We’ll show <Text variant="rowTitle">{answers.niche.trim()}</Text> trends from these only.
        You can change them later.
      </PageTitle>
      <PlatformChecklist
        value={answers.platforms}
        onChange={(platforms) => onChange({ platforms })}
      />
    </>
  );
}

export function TargetStep({ answers, onChange }: StepProps): ReactNode {
  return (
    <>
      <PageTitle title="How often will you post?">Pick a pace you can keep.</PageTitle>
      <WeeklyTargetStepper
        value={answers.weeklyTarget}
        onChange={(weeklyTarget) => onChange({ weeklyTarget })}
      />
      <Banner
        icon={Sparkles}
        tint="secondary"
        message="When you generate or audit, that text goes to our AI provider, along with your niche and any voice samples."
      />
      <PrivacySettings
        isDiagnosticsOn={answers.diagnosticsOn}
        onDiagnosticsChange={(diagnosticsOn) => onChange({ diagnosticsOn })}
      />
    </>
  );
}
