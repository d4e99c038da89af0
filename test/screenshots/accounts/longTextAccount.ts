import {
  buildAudit,
  buildDraft,
  buildIdea,
  buildLibraryItem,
  buildSlot,
  buildVoiceSample,
} from '../../support/builders.ts';

export const JAPANESE_TEXT =
  '一日中座っている人のための五分間ストレッチ、椅子から立たずにできます。';
export const ARABIC_TEXT = 'خمس دقائق من تمارين التمدد لمن يجلس طوال اليوم، دون أن تغادر كرسيك. ';
export const EMOJI_TEXT =
  'Stretch 🧘🏽‍♀️ breathe 😮‍💨 repeat 🔁 Donaudampfschifffahrtsgesellschaftskapitän ';

/** Repeats `text` as often as it fits, and pads the result to exactly `length` code units. */
export function repeatText(text, length) {
  return text.repeat(Math.floor(length / text.length)).padEnd(length, 'w');
}

function buildLongDraft(id, platform, text, minute) {
  return buildDraft({
    id,
    platform,
    updatedAt: `2027-01-12T09:0${minute}:00.000Z`,
    hook: text.repeat(2),
    body: text.repeat(12),
    cta: text,
    slides: Array.from({ length: 10 }, (_, index) => ({ heading: text, text: text.repeat(index) })),
    script: Array.from({ length: 4 }, () => ({
      label: text,
      text: text.repeat(4),
      seconds: 3_600,
    })),
  });
}

const TEXTS = [EMOJI_TEXT, JAPANESE_TEXT, ARABIC_TEXT];

/** The longest allowed text, emoji, Japanese and Arabic, as the argument of `app.launch`. */
export const LONG_TEXT_ACCOUNT = {
  email: `${'long.address.'.repeat(4)}creator@subdomain.example.com`,
  profile: {
    niche: 'low-impact strength for shift workers 💪 自宅トレーニング لياقة',
    platforms: ['instagram', 'tiktok', 'youtube', 'linkedin'],
    weeklyTarget: 21,
    timezone: 'America/Argentina/Buenos_Aires',
  },
  drafts: [
    buildLongDraft('emoji', 'instagram', EMOJI_TEXT, 4),
    buildLongDraft('japanese', 'tiktok', JAPANESE_TEXT, 3),
    buildLongDraft('arabic', 'linkedin', ARABIC_TEXT, 2),
    {
      ...buildLongDraft('overLimit', 'youtube', EMOJI_TEXT, 1),
      hook: `Over the limit: ${EMOJI_TEXT.repeat(2)}`,
      body: repeatText(EMOJI_TEXT, 50_000),
      isConflictCopy: true,
    },
  ],
  audits: [
    buildAudit({
      draftId: 'emoji',
      improvements: TEXTS.map((text) => ({ area: 'clarity', text, suggestedEdit: text.repeat(3) })),
    }),
  ],
  slots: ['japanese', 'arabic', 'overLimit'].map((draftId) => buildSlot({ draftId })),
  ideas: TEXTS.flatMap((text) => [
    buildIdea({ rawText: repeatText(text, 2_000) }),
    buildIdea({
      stage: 'structured',
      title: text,
      angle: text.repeat(3),
      outline: TEXTS,
      suggestedPlatform: 'linkedin',
    }),
  ]),
  library: TEXTS.map((text) =>
    buildLibraryItem({
      text: repeatText(text, 50_000),
      tags: ['w'.repeat(40), 'ストレッチ', 'لياقة', '💪'],
    }),
  ),
  voice: TEXTS.map((text) => buildVoiceSample({ text: repeatText(text, 3_000) })),
};
