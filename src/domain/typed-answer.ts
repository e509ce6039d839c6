import { DASH, foldText, tidy } from './fold-text';
import type { Question } from './question';
import { splitReadings, withoutReadings } from './readings';

export const MAX_ANSWER_LENGTH = 100;

type AnswerKey = Pick<Question, 'answer' | 'acceptedAnswers'>;
export type TypedProblem = 'empty' | 'tooLong';

const KANJI = /[\u3400-\u9FFF\uF900-\uFAFF々]/;
// The ヶ of 関ヶ原 and the counter of 二十一か条, each of which has several spellings.
const LINKING_KE = /[ヶヵ]|(?<=[\u4E00-\u9FFF])ケ(?=[\u4E00-\u9FFF])|(?<=[\d一二三四五六七八九十])[かカ箇](?=[条国年月所])/g;
const BRACKETED = /\(([^()]*)\)/g;

const unbracket = (text: string): string => text.replace(/[()]/g, '');

function withEveryKe(name: string): string[] {
  return [name, ...[...'ヶヵケがか箇'].map((spelling) => name.replace(LINKING_KE, spelling))];
}

/** Every mix of kanji and kana that a name's reading marks allow. */
function mixedSpellings(marked: string): string[] {
  return splitReadings(marked).reduce(
    (starts, { text, reading }) => starts.flatMap((start) => (reading ? [start + text, start + reading] : start + text)),
    [''],
  );
}

function foldAll(names: string[]): Set<string> {
  return new Set([...new Set(names.flatMap(withEveryKe))].map((name) => unbracket(foldText(name))));
}

/** 六波羅(ろくはら)探題 names the answer once, with a reading. */
function dropBracketedReadings(folded: string, key: AnswerKey): string {
  return key.acceptedAnswers
    .flatMap(splitReadings)
    .reduce((rest, { text, reading }) => (reading ? rest.replace(foldText(`${text}(${reading})`), foldText(text)) : rest), folded);
}

function isAmong(names: ReadonlySet<string>, given: string, key: AnswerKey): boolean {
  // A dash stands for ー in ペリ-, and for ・ in 5-15事件.
  return [given, tidy(given).replace(DASH, '・')].some((reading) => {
    const folded = dropBracketedReadings(foldText(reading), key);
    const parts = [folded.replace(BRACKETED, ''), ...[...folded.matchAll(BRACKETED)].map((match) => match[1] ?? '')];
    return names.has(unbracket(folded)) || parts.every((part) => names.has(part));
  });
}

export function typedProblem(given: string): TypedProblem | null {
  if ([...given.trim()].length > MAX_ANSWER_LENGTH) return 'tooLong';
  return tidy(given) === '' ? 'empty' : null;
}

export function matchesTypedAnswer(key: AnswerKey, given: string): boolean {
  if (typedProblem(given)) return false;
  return isAmong(foldAll([key.answer, ...key.acceptedAnswers].flatMap(mixedSpellings)), given, key);
}

/** Whether an accepted answer used kana where the exam may ask for kanji. */
export function usedKanaForKanji(key: AnswerKey, given: string): boolean {
  const inKanji = [key.answer, ...key.acceptedAnswers].map(withoutReadings).filter((name) => KANJI.test(name));
  const outsideBrackets = tidy(given).replace(BRACKETED, '');
  return (
    KANJI.test(key.answer) &&
    /[ぁ-ヶ]/.test(outsideBrackets) &&
    ![given, outsideBrackets].some((text) => isAmong(foldAll(inKanji), text, key))
  );
}

/** The answer with its reading marks, where the bank gives them. */
export function answerWithReadings(key: AnswerKey): string {
  return key.acceptedAnswers.find((name) => withoutReadings(name) === key.answer) ?? key.answer;
}
