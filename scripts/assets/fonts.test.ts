import { readFileSync } from 'node:fs';

import { openSync } from 'fontkit';

import { BANK } from '../../testing/questions';
import { shownTexts } from '../bank/question-rules';

test('the bundled font has every character that a question shows, but those that the docs list', () => {
  const font = openSync('public/fonts/rounded-medium.ttf');
  const characters = new Set(
    BANK.flatMap((question) => [...shownTexts(question), question.answer])
      .join('')
      .replace(/\s/g, ''),
  );
  const missing = [...characters].filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)));
  const [, listed] = /fall back to the system's font: (.*)\./.exec(readFileSync('docs/bank.md', 'utf8'));
  expect(missing.sort().join(' ')).toBe(listed);
});
