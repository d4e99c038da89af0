import { hashDraftContent } from '@creator-planner/core/drafts/draftContent';

import {
  buildAudit,
  buildDraft,
  buildIdea,
  buildLibraryItem,
  buildSlot,
  buildVoiceSample,
} from '../../support/builders.ts';

const drafts = [
  buildDraft({
    id: 'carousel',
    updatedAt: '2027-01-12T09:55:00.000Z',
    body: 'Eight hours in one shape would make anyone grumpy. These five stretches take a minute each, and you never leave your chair.\n\nFull routine: example.com/desk\n\n#deskstretch #homefitness',
    cta: 'Like, share and follow for more!',
    slides: [
      { heading: '5 stretches for people who sit', text: 'One minute each. No mat.' },
      { heading: '1. The chair twist', text: 'Sit tall, hold the backrest and look behind you.' },
      { heading: '2. Open the chest', text: 'Hands behind your head, elbows wide, lean back.' },
      { heading: '3. Wrist circles', text: 'Ten each way. Go slower than feels useful.' },
      { heading: 'Save this for 3 p.m.', text: 'That’s when you’ll need it.' },
    ],
  }),
  buildDraft({
    id: 'video',
    updatedAt: '2027-01-12T07:10:00.000Z',
    platform: 'tiktok',
    hook: 'No gym, no excuses',
    body: 'Three moves, one doorway, six minutes. #homeworkout',
    cta: 'Which one burned most?',
    script: [
      { label: 'Open', text: 'You own a doorway. So you own a gym.', seconds: 4 },
      {
        label: 'Move 1',
        text: 'Hold the frame, lean back, and pull your chest through. Twelve times.',
        seconds: 10,
      },
      {
        label: 'Move 2',
        text: 'Slide down the frame until your knees are square. Stay for a slow count of thirty.',
        seconds: 12,
      },
      {
        label: 'Close',
        text: 'Two rounds and you’re done. Tell me which one burned most.',
        seconds: 6,
      },
    ],
  }),
  buildDraft({
    id: 'unaudited',
    updatedAt: '2027-01-11T08:00:00.000Z',
    platform: 'tiktok',
    hook: 'The towel workout',
    body: 'One bath towel, a smooth floor and four moves that feel like a reformer class.',
  }),
  buildDraft({
    id: 'linkedin',
    updatedAt: '2027-01-10T16:00:00.000Z',
    platform: 'linkedin',
    hook: 'Your calendar has room for everything except your spine.',
    body: 'Back-to-back calls keep you in one shape for hours.\n\nEnd each meeting at :55 and spend the five minutes standing. Nobody misses the last five minutes of a meeting.',
    cta: 'What does your team do between calls?',
  }),
  buildDraft({
    id: 'youtube',
    updatedAt: '2027-01-09T12:00:00.000Z',
    platform: 'youtube',
    hook: '30 Days, No Gym, One Exercise',
    body: 'A month of push-ups, week by week: the plan, the plateau and the fix for sore wrists.',
    cta: 'Tell me which exercise to try next.',
  }),
  buildDraft({ id: 'posted', updatedAt: '2027-01-08T12:00:00.000Z', hook: 'One mat, five moves' }),
  buildDraft({ id: 'lastWeek', platform: 'tiktok', hook: 'Form check: wrong vs right' }),
  buildDraft({ id: 'nextWeek', hook: 'Your stairs are a cardio machine' }),
];

function buildCurrentAudit(draftId, [hook, clarity, retention, cta, platformFit]) {
  return buildAudit({
    draftId,
    ...{ hook, clarity, retention, cta, platformFit },
    creatorScore: hook + clarity + retention + cta + platformFit,
    contentHash: hashDraftContent(drafts.find(({ id }) => id === draftId)),
    improvements: [
      { area: 'cta', text: 'Ask one question', suggestedEdit: 'Which move will you try first?' },
    ],
  });
}

/** A home-fitness creator a few weeks in, as the argument of `app.launch`. */
export const LIVED_IN_ACCOUNT = {
  profile: { remindersOn: true, platforms: ['tiktok', 'instagram'] },
  drafts,
  audits: [
    buildCurrentAudit('carousel', [14, 16, 11, 9, 15]),
    buildCurrentAudit('video', [18, 17, 17, 16, 18]),
    buildCurrentAudit('linkedin', [17, 16, 14, 15, 16]),
    buildCurrentAudit('youtube', [11, 10, 7, 8, 10]),
  ],
  slots: [
    buildSlot({ draftId: 'lastWeek', date: '2027-01-06', posted: true }),
    buildSlot({ draftId: 'posted', date: '2027-01-11', time: '08:30', posted: true }),
    buildSlot({ draftId: 'video', date: '2027-01-13' }),
    buildSlot({ draftId: 'nextWeek', date: '2027-01-19', time: '12:00' }),
  ],
  ideas: [
    buildIdea({
      rawText:
        'something about how warm-ups get skipped because they’re boring, make one that’s a game?',
    }),
    buildIdea({ rawText: 'Kettle workout: what fits in the three minutes it takes to boil' }),
    buildIdea({
      stage: 'structured',
      title: 'The hallway workout',
      angle: 'A small flat is no excuse: two metres of floor is a whole gym.',
      outline: [
        'Show the space with a tape measure',
        'Three moves that use the walls',
        'What the neighbours won’t hear',
      ],
      suggestedPlatform: 'instagram',
    }),
    buildIdea({
      rawText: 'doorway exercises',
      stage: 'ready',
      title: 'The doorway gym',
      angle: 'The equipment is already built into your home.',
      outline: ['Doorway rows', 'Wall sit'],
      suggestedPlatform: 'tiktok',
      draftId: 'video',
    }),
  ],
  library: [
    buildLibraryItem({
      text: 'I tried [habit] for 30 days so you don’t have to.',
      tags: ['challenge', 'story'],
      platform: 'tiktok',
    }),
    buildLibraryItem({
      text: 'Your back isn’t tired. It’s bored.',
      tags: ['contrast'],
      platform: 'instagram',
    }),
    buildLibraryItem({
      kind: 'framework',
      text: 'Mistake, cost, fix\nName one mistake, show what it costs, then give a fix they can try today.',
      tags: ['teaching', 'carousel'],
    }),
    buildLibraryItem({
      kind: 'strategy',
      text: 'Reply with a video\nTurn the week’s best comment into Friday’s post.',
      tags: ['community'],
    }),
    buildLibraryItem({
      kind: 'title',
      text: 'Nobody Warned Me About Week Two',
      platform: 'youtube',
    }),
  ],
  voice: [
    buildVoiceSample(),
    buildVoiceSample({
      text: 'You don’t need motivation. You need your trainers by the door and a very low bar.',
    }),
  ],
};
