// Usage: npm run bank:blind -- <selection> [replies file]. docs/bank.md explains the pass.
import { readFileSync } from 'node:fs';

import { blindMismatches, blindSheetOf, select } from './blind-pass';
import { readBank } from './read-bank';

const [selection = '', repliesFile] = process.argv.slice(2);
const questions = select(readBank().questions, selection);

if (questions.length === 0) {
  console.error(
    'No question matches. Give a unit id such as kamakura-01, ids split by commas, or sample:<seed>:<count>.',
  );
  process.exitCode = 2;
} else if (repliesFile) {
  const mismatches = blindMismatches(questions, readFileSync(repliesFile, 'utf8'));
  console.info([...mismatches, `${questions.length} questions scored, ${mismatches.length} to settle`].join('\n'));
  process.exitCode = mismatches.length > 0 ? 1 : 0;
} else {
  console.info(questions.map(blindSheetOf).join('\n'));
}
