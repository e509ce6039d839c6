import { foldText } from '@/domain/fold-text';
import { isCorrect, rightAnswerOf } from '@/domain/grading';
import type { Question } from '@/domain/question';
import { splitReadings, withoutReadings } from '@/domain/readings';

/** Gives the causes for which one question fails. */
type QuestionRule = (question: Question) => string[];

const KANJI = /[\p{Script=Han}々]/u;
const EXPLANATION_LENGTH = { min: 60, max: 160 };

const when = (fails: boolean, cause: string): string[] => (fails ? [cause] : []);
const folded = (marked: string): string => foldText(withoutReadings(marked));

export const shownTexts = (question: Question): string[] => [
  question.prompt,
  ...question.choices,
  question.explanation,
];

const readingsAreWellFormed: QuestionRule = (question) =>
  [...shownTexts(question), ...question.acceptedAnswers].flatMap(splitReadings).flatMap(({ text, reading }) => {
    if (reading === undefined) return when(/[｜|《》]/.test(text), `broken reading mark in "${text}"`);
    return [
      ...when(!/^[\p{Script=Han}々]+$/u.test(text), `a reading stands over "${text}", which is not all kanji`),
      ...when(!/^[ぁ-ゖァ-ヶー]+$/.test(reading), `the reading "${reading}" is not all kana`),
    ];
  });

const explanationHasItsLength: QuestionRule = ({ explanation }) => {
  const { length } = [...withoutReadings(explanation)];
  const { min, max } = EXPLANATION_LENGTH;
  return when(length < min || length > max, `the explanation has ${length} characters, not ${min} to ${max}`);
};

const promptHidesItsAnswer: QuestionRule = (question) => {
  const prompt = folded(question.prompt);
  const holds = (text: string): boolean => prompt.includes(folded(text));
  const cause = 'the prompt holds its answer';
  switch (question.format) {
    case 'typed':
      return [...new Set([question.answer, ...question.acceptedAnswers].map(withoutReadings))]
        .filter(holds)
        .map((name) => `${cause}: ${name}`);
    case 'year':
      return when(new RegExp(`(?<!\\d)${Math.abs(Number(question.answer))}年`).test(prompt), cause);
    case 'choice4':
      // A prompt may list several of its options, as one that asks for an interval does.
      return when(
        question.choices.every((choice, index) => holds(choice) === (String(index) === question.answer)),
        cause,
      );
    default:
      return [];
  }
};

const choicesDiffer: QuestionRule = ({ choices }) =>
  when(new Set(choices.map(withoutReadings)).size < choices.length, 'two options or cards are the same');

const cardsShowNoYears: QuestionRule = ({ format, choices }) =>
  when(format === 'order' && choices.some((card) => /\d{3,4}年/.test(card.normalize('NFKC'))), 'a card shows a year');

const storedAnswersPass: QuestionRule = (question) =>
  [rightAnswerOf(question), ...question.acceptedAnswers.map(withoutReadings)]
    .filter((given) => !isCorrect(question, given))
    .map((given) => `the grader refuses the stored answer "${given}"`);

const typedAnswerHasItsReading: QuestionRule = ({ format, prompt, answer, acceptedAnswers: [first = ''] }) => {
  if (format !== 'typed') return [];
  const isFullyRead =
    withoutReadings(first) === answer && splitReadings(first).every((run) => run.reading ?? !KANJI.test(run.text));
  return [
    ...when(answer !== withoutReadings(answer), 'the answer holds reading marks'),
    ...when(
      KANJI.test(answer) && !isFullyRead,
      'the first accepted answer is not the answer with a reading on all its kanji',
    ),
    ...when(
      /漢字[^。]{0,5}で(?:答|書き|書け|何)/.test(prompt),
      'the prompt demands kanji, but the reading is accepted',
    ),
  ];
};

const RULES: QuestionRule[] = [
  readingsAreWellFormed,
  explanationHasItsLength,
  promptHidesItsAnswer,
  choicesDiffer,
  cardsShowNoYears,
  storedAnswersPass,
  typedAnswerHasItsReading,
];

export const questionFaults: QuestionRule = (question) => RULES.flatMap((rule) => rule(question));
