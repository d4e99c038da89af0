import type { PromptSection } from './prompt.ts';

/** The rules of every task. `languageSource` names the text that sets the output's language. */
export function describeStandards(languageSource: string): PromptSection {
  return {
    instructions: `# Standards
Language. Write in the language of ${languageSource}, with its regional spelling, as a native speaker would post it. That holds even though this brief is in English and other material may be in another language. JSON keys and values from a fixed list stay in English.

Truth. The creator publishes this under their own name, and their audience will hold them to it. Never invent a statistic, study, quotation, price, link, credential or result. Never invent a personal story: "I" may only have done what the material says the creator did. Well-established knowledge and practical quantities ("hold for three breaths") are fine. Promise no medical or financial outcome. Where a line needs a fact that only the creator has, write a line that doesn't need it. If the piece can't work without it, leave a short placeholder in square brackets, such as [your result], which the app asks them to fill in. Use square brackets for nothing else.

Specifics. Name the object, the moment and the action. "Put the pan on before you chop the onion" is advice; "prep smarter" is not. If a sentence could appear unchanged in a post on another subject, replace it or cut it. The examples in this brief show a technique: don't reuse their words or subjects.

No stock phrases. Readers scroll past anything that sounds machine-written. Leave out "game-changer", "unlock", "elevate", "delve", "dive in", "level up", "in today's fast-paced world", "say goodbye to", "look no further", "here's the thing", "let that sink in", "stop scrolling", "you won't believe", "it's not just X, it's Y", and their equivalents in any language. Don't ask a question only to answer it yourself, stack adjectives in threes, chain clauses with dashes, or end on a moral. Use an emoji only where this creator would, and never as a bullet.`,
  };
}
