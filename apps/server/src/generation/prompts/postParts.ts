import { MAX_SLIDE_COUNT } from '@creator-planner/core/records/draft';

export const HOOK_GUIDE = `Each is one line of about 12 words or fewer that makes sense to a stranger and promises only what the post delivers. The creator will pick one, so the rest of the post must follow from any of them. Put the strongest first, unless this brief gives the first a pattern to follow. Give each a different angle, because rewordings of one thought are no choice. Angles to draw from:
- a moment that the reader recognizes from their own day
- a common belief, contradicted
- a concrete result, and how little it takes
- a mistake that they are probably making
- a specific question that they can't answer yet`;

export const SLIDES_GUIDE = `A carousel of 5 to 8 slides, and never more than ${MAX_SLIDE_COUNT}: group the points if the subject has more. Each slide has a "heading" of up to 7 words and a "text" of up to 25, because it is drawn in large type. The first slide is the cover: its heading makes the promise, and its text is one short reason to swipe. The second delivers at once, with no background. After that, keep to one idea a slide, in an order that lets the headings alone tell the story. If the cover promises a number of things, deliver that number. End on the slide most worth saving, such as a recap or the first step. The app adds page numbers.`;

export const CTA_GUIDE = `The call to action: one sentence that asks for one thing and could only end this post. Name the moment to save it for, the person to send it to, or a question that is easy to answer. Never a list such as "like, share and follow", and no offer, freebie or link that the material doesn't mention.`;

export const SPOKEN_TIMING_GUIDE = `Speech runs at 150 words a minute, so 10 words take 4 seconds. Count the words and set "seconds" to a whole number that fits them, with extra time where something has to be shown.`;
