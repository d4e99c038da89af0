import type { BuildOutput } from '@creator-planner/core/generation/build';
import type { InstagramFormat, Shot } from '@creator-planner/core/generation/igLab';
import type { StructureOutput } from '@creator-planner/core/generation/structure';
import type { YtLabOutput } from '@creator-planner/core/generation/ytLab';
import type { Assessment } from '@creator-planner/core/records/audit';

export const SAMPLE_POST: BuildOutput = {
  hooks: [
    'Your back isn’t tired. It’s bored.',
    'If you sit all day, do this before lunch.',
    'Five minutes. One chair. Zero sweat.',
  ],
  script: [
    {
      label: 'Open',
      text: 'Been in that chair since nine? Stay there. This works sitting down.',
      seconds: 5,
    },
    {
      label: 'Move 1',
      text: 'Hands behind your head, elbows wide, and lean back over the chair. Three slow breaths.',
      seconds: 7,
    },
    {
      label: 'Move 2',
      text: 'Hold the backrest and turn until you can see the wall behind you. Then switch sides.',
      seconds: 7,
    },
    {
      label: 'Move 3',
      text: 'Ankle on the opposite knee, back long, and tip forward. This is the one your hips were waiting for.',
      seconds: 8,
    },
    { label: 'Close', text: 'Save this for your next long call.', seconds: 3 },
  ],
  slides: [
    { heading: '5 stretches for people who sit', text: 'One minute each. No mat.' },
    { heading: '1. The chair twist', text: 'Hold the backrest and turn. Five breaths each side.' },
    { heading: '2. Open the chest', text: 'Hands behind your head, elbows wide, lean back.' },
    { heading: '3. Wrist circles', text: 'Ten slow circles each way, then shake them out.' },
    { heading: '4. Ear to shoulder', text: 'Let your head sink. Keep the other shoulder low.' },
    { heading: '5. The figure four', text: 'Ankle on the opposite knee, back long, tip forward.' },
  ],
  caption:
    'Eight hours in one shape would make anyone grumpy. These five stretches take a minute each, and you never leave your chair.',
  cta: 'Save this for your next long call.',
};

export const REVISED_SAMPLE_POST: BuildOutput = {
  hooks: [
    'Your chair is the only equipment you need.',
    'Stiff by 3 p.m.? Start with your hips.',
    'Try this while your camera is off.',
  ],
  script: [
    { label: 'Open', text: 'Camera off? Good. You have time for two stretches.', seconds: 4 },
    {
      label: 'Neck',
      text: 'Drop one ear to your shoulder and reach the other hand to the floor. Switch.',
      seconds: 7,
    },
    {
      label: 'Legs',
      text: 'Slide to the edge of the seat, straighten one leg, and lean towards your toes.',
      seconds: 7,
    },
    { label: 'Close', text: 'Camera back on. Nobody has to know.', seconds: 3 },
  ],
  slides: [
    { heading: 'The camera-off stretch break', text: 'Three moves before anyone says your name.' },
    { heading: '1. Neck', text: 'Ear to shoulder, and reach the other hand to the floor.' },
    { heading: '2. Shoulders', text: 'Lift them to your ears, hold, and let them drop.' },
    { heading: '3. Legs', text: 'Straighten one leg and lean towards your toes.' },
  ],
  caption:
    'Your next meeting has five spare minutes in it. Spend them on your neck, shoulders and hips, right where you’re sitting.',
  cta: 'Send this to the colleague who never stands up.',
};

export const SAMPLE_STRUCTURE: StructureOutput = {
  title: 'The hallway workout',
  angle: 'A small flat is no excuse: two metres of floor is a whole gym.',
  outline: [
    'Show the space with a tape measure',
    'Three moves that use the walls',
    'What the neighbours won’t hear',
  ],
  suggestedPlatform: 'instagram',
};

/** No improvement has an `originalText`, so each applies to any draft. */
export const SAMPLE_ASSESSMENT: Assessment = {
  hook: 14,
  clarity: 16,
  retention: 11,
  cta: 9,
  platformFit: 15,
  improvements: [
    { area: 'cta', text: 'Ask one question', suggestedEdit: 'Which stretch will you try first?' },
    {
      area: 'retention',
      text: 'Promise the best one last',
      suggestedEdit: 'Stay for the last one: it’s the stretch your hips have been waiting for.',
    },
    {
      area: 'hook',
      text: 'Name who it’s for',
      suggestedEdit: 'Sitting since nine? Your back wants five minutes.',
    },
  ],
};

export const SAMPLE_HASHTAGS = [
  '#deskstretches',
  '#deskworkout',
  '#homefitness',
  '#mobility',
  '#workfromhome',
  '#chairyoga',
  '#posturetips',
  '#stretchbreak',
  '#officewellness',
  '#tighthips',
  '#dailystretch',
  '#movementsnack',
];

export const SAMPLE_SHOTS: Record<InstagramFormat, Shot[]> = {
  reel: [
    { visual: 'Side view: you, slumped at the desk', text: 'Been here since nine?', seconds: 2 },
    {
      visual: 'Wide: you push the chair back and sit tall',
      text: 'Stay there. This works sitting down.',
      seconds: 3,
    },
    {
      visual: 'From behind: a slow twist, one hand on the backrest',
      text: 'Turn until you can see the wall behind you.',
      seconds: 5,
    },
    {
      visual: 'Low angle: ankle on knee, tipping forward',
      text: 'This is the one your hips were waiting for.',
      seconds: 5,
    },
    {
      visual: 'The opening shot again, now upright',
      text: 'Save this for your next long call.',
      seconds: 3,
    },
  ],
  carousel: [
    { visual: 'Cover: you mid-twist in your desk chair, by a window', text: '', seconds: 0 },
    { visual: 'One side-on photo per stretch, all from the same spot', text: '', seconds: 0 },
    { visual: 'Close-up: your wrists circling above the keyboard', text: '', seconds: 0 },
  ],
  single_image: [
    {
      visual: 'You leaning back over your desk chair, elbows wide, in window light',
      text: 'Five minutes. One chair.',
      seconds: 0,
    },
  ],
};

export const SAMPLE_YT_LAB: YtLabOutput = {
  titles: [
    'I Did 100 Push-Ups a Day for 30 Days',
    'What 3,000 Push-Ups Really Do to Your Body',
    'Nobody Warned Me About Week Two',
    '30 Days, No Gym, One Exercise',
    'Watch This Before You Try the Push-Up Challenge',
    'Can Push-Ups Alone Change You in a Month?',
  ],
  thumbnails: [
    { subject: 'You, mid push-up', overlayText: 'Day 30 shocked me', emotion: 'surprise' },
    { subject: 'Flat on the mat', overlayText: 'I almost quit', emotion: 'frustration' },
    { subject: 'Day 1 beside day 30', overlayText: 'Worth it?', emotion: 'curiosity' },
  ],
};
