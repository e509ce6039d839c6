import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { BANK, ERAS, makeQuestion } from '../../testing/questions';
import { blindMismatches, blindSheetOf, select } from './blind-pass';
import { mixFaults } from './mix-rules';
import { overlaps } from './overlap-rules';
import { questionFaults } from './question-rules';
import { readBank } from './read-bank';

const [first, second] = BANK.filter(({ format }) => format === 'truefalse');
const sound = (fields) => makeQuestion({ explanation: 'あ'.repeat(60), ...fields });
const SHIKKEN = { format: 'typed', answer: '執権', acceptedAnswers: ['｜執権《しっけん》'] };
const CHOICE = { format: 'choice4', choices: ['執権', '管領', '老中', '関白'], answer: '0' };

test.each([
  ['broken reading mark', { prompt: '｜執権《しっけん' }],
  ['not all kanji', { prompt: '｜承久の乱《じょうきゅうのらん》' }],
  ['not all kana', { prompt: '｜執権《しっ権》' }],
  ['has 59 characters', { explanation: `｜執権《しっけん》${'あ'.repeat(57)}` }],
  ['has 161 characters', { explanation: 'あ'.repeat(161) }],
  ['holds its answer', { ...SHIKKEN, prompt: '｜執権《しっけん》政治を行った職は何か。' }],
  ['holds its answer', { ...CHOICE, prompt: '執権政治を行った職はどれか。' }],
  ['holds its answer', { format: 'year', answer: '1221', prompt: '1221年の乱は西暦何年か。' }],
  ['are the same', { ...CHOICE, choices: ['執権', '管領', '老中', '｜老中《ろうじゅう》'] }],
  ['shows a year', { format: 'order', answer: '', choices: ['1221年の乱', '式目', '元寇'] }],
  ['the grader refuses', { ...SHIKKEN, acceptedAnswers: ['｜執権《しっけん》', 'あ'.repeat(101)] }],
  ['a reading on all its kanji', { ...SHIKKEN, acceptedAnswers: ['しっけん'] }],
  ['demands kanji', { ...SHIKKEN, prompt: '漢字2字で答えなさい。' }],
])('a question fails for this cause alone: %s', (cause, fields) => {
  expect(questionFaults(sound(fields))).toEqual([expect.stringContaining(cause)]);
});

test.each([
  ['used twice', [first, { ...second, id: first.id }]],
  ['the explanation is too like', [first, { ...second, explanation: `${first.explanation}なお重要。` }]],
  ['the wording is too like', [first, { ...second, prompt: `実は${first.prompt}` }]],
  [
    'answers more than 8',
    BANK.filter(({ format }) => format === 'typed')
      .slice(0, 9)
      .map((question) => ({ ...question, answer: '執権' })),
  ],
  [
    '執権 reads しつけん',
    [
      { ...first, prompt: '｜執権《しっけん》' },
      { ...second, prompt: '次の｜執権《しつけん》は誰か' },
    ],
  ],
  ['時宗 reads ときしゅう', [{ ...first, prompt: '｜時宗《じしゅう》｜時宗《ときむね》｜時宗《ときしゅう》' }]],
])('questions fail together for this cause alone: %s', (cause, questions) => {
  expect(overlaps(questions, { 時宗: ['じしゅう', 'ときむね'] }).map((overlap) => overlap.cause)).toEqual([
    expect.stringContaining(cause),
  ]);
});

const change = (format, fieldsOf) =>
  BANK.map((question) => (question.format === format ? { ...question, ...fieldsOf(question) } : question));
const withRightOption = (text) =>
  change('choice4', ({ choices }) => ({ answer: '0', choices: [text, ...choices.slice(1)] }));

test.each([
  ['has 4596 questions', () => BANK.slice(1)],
  ['reiwa has 19 questions', () => BANK.slice(0, -1)],
  ['edo-03 has no questions', () => BANK.filter(({ id }) => !id.startsWith('edo-03'))],
  ['nara has no order question', () => BANK.filter(({ eraId, format }) => eraId !== 'nara' || format !== 'order')],
  ['format year', () => change('year', () => ({ format: 'typed' }))],
  ['topic flow', () => change('choice4', () => ({ topic: 'event' }))],
  ['level 3', () => change('typed', () => ({ level: 3 }))],
  ['the longest option', () => withRightOption('あ'.repeat(99))],
  ['the shortest option', () => withRightOption('あ')],
  ['true statements', () => change('truefalse', () => ({ answer: 'o' }))],
])('the mix fails for this cause: %s', (cause, bankOf) => {
  expect(mixFaults(bankOf(), ERAS)).toContainEqual(expect.stringContaining(cause));
});

test('a file that cannot be read into the bank is named, with the id and the cause', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'bank-'));
  for (const name of ['eras.json', 'reading-exceptions.json']) cpSync(`content/${name}`, `${folder}/${name}`);
  const unit = (name) => path.join(folder, 'questions', 'kamakura', `${name}.json`);
  mkdirSync(path.dirname(unit('')), { recursive: true });
  writeFileSync(unit('kamakura-shogunate'), JSON.stringify([sound({ answer: 'maybe' }), sound({ id: 'nara-01-001' })]));
  writeFileSync(unit('mongols-and-fall'), '[{');
  writeFileSync(unit('stray'), '[]');
  const { failures } = readBank(folder);
  rmSync(folder, { recursive: true });
  expect(failures).toEqual([
    { file: unit('kamakura-shogunate'), id: 'kamakura-01-001', cause: expect.stringContaining('schema at answer') },
    { file: unit('kamakura-shogunate'), id: 'nara-01-001', cause: expect.stringContaining('does not belong') },
    { file: unit('mongols-and-fall'), id: 'kamakura-03', cause: expect.stringContaining('not JSON') },
    { file: unit('stray'), id: '-', cause: expect.stringContaining('no unit') },
  ]);
});

test('the blind pass hides the key, and scores replies through the grader', () => {
  const questions = [sound({ ...CHOICE, id: 'choice' }), sound({ ...SHIKKEN, id: 'typed' }), sound({ id: 'skipped' })];
  const [, letter] = /(\w)\) 執権/.exec(blindSheetOf(questions[0]));
  expect(blindSheetOf(questions[1])).toBe('typed [typed] 問い');
  expect(blindMismatches(questions, `choice ${letter}\ntyped シッケン; 執権職`)).toEqual([
    'typed: the grader refuses 執権職',
    'skipped: not answered',
  ]);
  expect(select(BANK, 'sample:7:300')).toEqual(select(BANK, 'sample:7:300'));
  expect(new Set(select(BANK, 'sample:7:300')).size).toBe(300);
});
