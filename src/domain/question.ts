import type * as z from 'zod/mini';

import type { questionSchema } from './question-schema';

export const FORMATS = ['choice4', 'truefalse', 'typed', 'order', 'year'] as const;
export const TOPICS = ['person', 'event', 'date', 'flow'] as const;
export type Format = (typeof FORMATS)[number];
export type Topic = (typeof TOPICS)[number];

export type Question = z.infer<typeof questionSchema>;

/** What the figures and the draws need of a question, without its text. */
export type QuestionSummary = Pick<Question, 'id' | 'eraId' | 'format' | 'topic' | 'level'>;

/** A unit's id is the start of its questions' ids: `kamakura-01` of `kamakura-01-008`. */
export function unitIdOf(questionId: string): string {
  return questionId.slice(0, questionId.lastIndexOf('-'));
}
