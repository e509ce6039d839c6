import type { QuestionSummary } from './question';
import type { Stats } from './question-stat';
import { type Random, sample } from './random';

export const SET_SIZE = 10;

export const idsOf = (questions: readonly QuestionSummary[]): string[] => questions.map(({ id }) => id);

export function unstudiedOf<Item extends QuestionSummary>(questions: readonly Item[], stats: Stats): Item[] {
  return questions.filter(({ id }) => !stats.has(id));
}

/** The studied questions, the longest unseen first. */
export function longestUnseenOf<Item extends QuestionSummary>(questions: readonly Item[], stats: Stats): Item[] {
  return questions
    .flatMap((question) => {
      const stat = stats.get(question.id);
      return stat ? { question, seenAt: stat.lastAnsweredAt } : [];
    })
    .sort((a, b) => a.seenAt - b.seenAt)
    .map(({ question }) => question);
}

/** The weak questions, the most missed first and then the longest unseen. */
export function weakestOf(questions: readonly QuestionSummary[], stats: Stats): QuestionSummary[] {
  return questions
    .flatMap((question) => {
      const stat = stats.get(question.id);
      return stat?.isWeak ? { question, stat } : [];
    })
    .sort((a, b) => b.stat.missCount - a.stat.missCount || a.stat.lastAnsweredAt - b.stat.lastAnsweredAt)
    .map(({ question }) => question);
}

export function drawReviewSet(questions: readonly QuestionSummary[], stats: Stats): string[] {
  return idsOf(weakestOf(questions, stats).slice(0, SET_SIZE));
}

export function drawRandomSet(questions: readonly QuestionSummary[], random: Random): string[] {
  return idsOf(sample(questions, SET_SIZE, random));
}
