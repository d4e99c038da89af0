import * as z from 'zod';

import { type Bounds, createTextSchema } from '../text/storableText.ts';

export const TOPIC_LENGTH: Bounds = { min: 3, max: 200 };

export const topicSchema = z.string().trim().pipe(createTextSchema(TOPIC_LENGTH));
