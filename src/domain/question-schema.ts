import * as z from 'zod/mini';

import { TOPICS } from './question';

const text = z.string().check(z.minLength(1));
const none = z.array(text).check(z.length(0));
const matching = (pattern: RegExp): z.ZodMiniString<string> => z.string().check(z.regex(pattern));

const shared = {
  id: matching(/^[a-z-]+-\d{2}-\d{3}$/),
  eraId: text,
  topic: z.enum(TOPICS),
  level: z.literal([1, 2, 3]),
  prompt: text,
  choices: none,
  acceptedAnswers: none,
  explanation: text,
};

export const questionSchema = z.discriminatedUnion('format', [
  z.object({
    ...shared,
    format: z.literal('choice4'),
    choices: z.array(text).check(z.length(4)),
    answer: matching(/^[0-3]$/),
  }),
  z.object({ ...shared, format: z.literal('truefalse'), answer: matching(/^[ox]$/) }),
  z.object({ ...shared, format: z.literal('typed'), answer: text, acceptedAnswers: z.array(text) }),
  z.object({
    ...shared,
    format: z.literal('order'),
    choices: z.array(text).check(z.minLength(3), z.maxLength(5)),
    answer: matching(/^$/),
  }),
  z.object({ ...shared, format: z.literal('year'), answer: matching(/^-?[1-9]\d{0,3}$/) }),
]);
