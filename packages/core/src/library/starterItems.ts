import type { LibraryItem } from '../records/libraryItem.ts';

/** Offered while the Library is empty, in display order. They fit any niche. */
export const STARTER_ITEMS: Pick<LibraryItem, 'kind' | 'text' | 'tags'>[] = [
  {
    kind: 'hook',
    text: 'You’re not bad at [skill]. You learned it in the wrong order.',
    tags: ['contrast', 'teaching'],
  },
  {
    kind: 'hook',
    text: 'If I had to start [topic] again tomorrow, this would be my first week.',
    tags: ['beginners', 'story'],
  },
  {
    kind: 'hook',
    text: 'Before you buy [product], try this with what you already own.',
    tags: ['quick win'],
  },
  {
    kind: 'hook',
    text: 'Everyone says [advice]. Here’s when that backfires.',
    tags: ['contrast', 'opinion'],
  },
  {
    kind: 'hook',
    text: 'One of these is causing your [problem]. Can you spot it?',
    tags: ['curiosity', 'video'],
  },
  {
    kind: 'hook',
    text: 'I quit [habit]. The hard part wasn’t the one I was warned about.',
    tags: ['story', 'curiosity'],
  },
  {
    kind: 'hook',
    text: 'This is [task] for the days you have nothing left.',
    tags: ['quick win', 'beginners'],
  },
  {
    kind: 'hook',
    text: 'You saw [result]. Here’s what was just outside the frame.',
    tags: ['story', 'video'],
  },
  {
    kind: 'framework',
    text: 'Symptom, cause, first step\nDescribe the problem the way they’d say it, reveal what’s really behind it, then give one thing to do today.',
    tags: ['teaching', 'carousel'],
  },
  {
    kind: 'framework',
    text: 'Result, then rewind\nOpen on the finished thing. Go back to the start, show only the three steps that mattered, and end on your opening shot.',
    tags: ['teaching', 'video'],
  },
  {
    kind: 'framework',
    text: 'I used to think\nSay what you believed and why it made sense. Tell the one moment that changed your mind, then what you do now.',
    tags: ['story', 'opinion'],
  },
  {
    kind: 'framework',
    text: 'One task, three levels\nDo the same thing as a beginner, a regular and a pro. Name the one change between levels, and ask where they are.',
    tags: ['teaching', 'carousel'],
  },
  {
    kind: 'framework',
    text: 'The fair fight\nPut two options through the same test. Show where each one wins, say who each is for, and commit to your pick.',
    tags: ['contrast', 'opinion'],
  },
  {
    kind: 'framework',
    text: 'The half-true myth\nQuote the advice everyone repeats. Admit what’s right about it, show where it breaks, and leave them a better rule.',
    tags: ['contrast', 'teaching'],
  },
  {
    kind: 'strategy',
    text: 'Let the comments write the brief\nSave every question you’re asked. Once a week, answer the most repeated one, with their exact words as your hook.',
    tags: ['community'],
  },
  {
    kind: 'strategy',
    text: 'One idea, three angles\nPost the how-to first, then the mistake people make with it, then the story of how you learned it.',
    tags: ['planning', 'reuse'],
  },
  {
    kind: 'strategy',
    text: 'A series with a finish line\nPromise five parts, with the same name, opening line and weekday. End each on the question that the next one answers.',
    tags: ['planning'],
  },
  {
    kind: 'strategy',
    text: 'Remake your best post\nEvery few months, take your most saved post and make it again with a new hook and example. New followers never saw it.',
    tags: ['reuse'],
  },
  {
    kind: 'strategy',
    text: 'Change one thing\nFor four posts, keep the topic, format and time, and vary only the hook. Save the winner here, then test something else.',
    tags: ['planning'],
  },
  {
    kind: 'strategy',
    text: 'Keep two in reserve\nIn a good week, finish two posts that won’t date and leave them unscheduled. Use them when a week falls apart.',
    tags: ['planning'],
  },
];
