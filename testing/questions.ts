import { readBank } from '../scripts/bank/read-bank';

export const { questions: BANK, eras: ERAS } = readBank();

export function makeQuestion(fields = {}) {
  return {
    id: 'kamakura-01-001',
    eraId: 'kamakura',
    format: 'truefalse',
    topic: 'event',
    level: 1,
    prompt: '問い',
    choices: [],
    answer: 'o',
    acceptedAnswers: [],
    explanation: '解説',
    ...fields,
  };
}

export function makeStat(fields = {}) {
  return {
    attempts: 1,
    correct: 1,
    lastCorrect: true,
    missCount: 0,
    reviewStreak: 0,
    isWeak: false,
    lastAnsweredAt: 0,
    ...fields,
  };
}
