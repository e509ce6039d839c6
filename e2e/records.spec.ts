import { formatCount } from '@/lib/strings/count';

import { studiedStorage } from '../testing/history';
import { oneOfEach, questions } from './support/bank';
import { Learner, NOW, expect, test } from './support/learner';

async function seed(learner, answers, options = {}) {
  const storage = await studiedStorage(questions, answers, { until: NOW.getTime(), ...options });
  await learner.page.goto('FONT-LICENSE.txt');
  await learner.page.evaluate((entries) => Object.assign(localStorage, entries), storage.snapshot());
}

const rightOf = (attempts) => new RegExp(` of ${formatCount(attempts)} right$`);

test('situation 19: a browser holds 40,000 answers and takes more', async ({ learner, page }) => {
  await seed(learner, 40_000);
  await learner.study(oneOfEach);
  await learner.play([true]);
  await learner.launch();
  await expect(page.getByText(rightOf(40_001))).toBeVisible();
});

test('situation 20: with storage full the quiz goes on, a notice says so, and the write is tried again', async ({
  learner,
  page,
}) => {
  await learner.study(oneOfEach);
  await learner.play([true]);
  const earlier = await learner.stored();
  await page.evaluate(() => {
    let filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {
        // Too much: try half.
      }
    }
  });
  await learner.play([true, true]);
  await expect(page.getByRole('alert')).toContainText('Progress is not being saved');
  await page.evaluate(() => localStorage.removeItem('filler'));
  expect(Object.keys(await learner.stored())).toEqual(expect.arrayContaining(Object.keys(earlier)));
  await expect(page.getByRole('alert')).toHaveCount(0);
  await learner.launch();
  await learner.expectHome({ answered: 3 });
});

test('garbled keys block no quiz, cost only their own page and are not written over', async ({ learner, page }) => {
  await seed(learner, 400);
  const stored = await learner.stored();
  const lastPage = Object.keys(stored)
    .filter((key) => key.includes('/attempts/'))
    .sort()
    .at(-1);
  const lost = JSON.parse(stored[lastPage]).flatMap(({ answers }) => answers).length;
  const garbled = Object.fromEntries(
    [lastPage, ...['checkpoint', 'open', 'daily', 'settings'].map((kind) => `history-quiz/v1/0/${kind}/1`)].map(
      (key) => [key, '[{"sess'],
    ),
  );
  await page.evaluate((entries) => Object.assign(localStorage, entries), garbled);
  await learner.launch();
  await learner.startMode('today');
  await learner.play([true]);
  await learner.launch();
  await expect(page.getByText(rightOf(400 - lost + 1))).toBeVisible();
  expect(await learner.stored()).toMatchObject(garbled);
});

test('situation 21: a second tab waits, and then has the answers of the first', async ({ learner, page, context }) => {
  await learner.study(oneOfEach);
  const second = new Learner(await context.newPage());
  await second.page.goto('./');
  await expect(second.page.getByText('The app is open in another tab')).toBeVisible();
  await page.bringToFront();
  await learner.play([true, true]);
  await page.close();
  await second.expectHome({ answered: 2 });
});

test('situation 17: records dated in the future can be moved to today', async ({ learner, page }) => {
  await seed(learner, 10, { until: new Date('2031-05-05').getTime() });
  await learner.launch();
  await learner.press('Move them to today');
  await expect(learner.button('Move them to today')).toHaveCount(0);
  await page.clock.fastForward('24:00:00');
  await learner.study(oneOfEach);
  await learner.play([true]);
  await learner.launch();
  await learner.expectHome({ streak: 2 });
  await expect(page.getByText(rightOf(11))).toBeVisible();
});

test('situation 12: in a long list, only the opened row is open', async ({ learner, page }) => {
  await seed(learner, 300, { rightShare: 0, inOrder: true });
  await learner.launch();
  await learner.tab('Review');
  const first = learner.shown(`row-${questions[0].id}`);
  await first.getByRole('button').click();
  await expect(first.getByTestId('explanation')).toContainText(questions[0].id);
  await learner.scrollTo(learner.shown(`row-${questions[60].id}`));
  await expect(page.getByTestId('explanation')).toHaveCount(0);
  expect(await learner.shown(/^row-/).count()).toBeLessThan(40);
  await learner.scrollTo(first);
  await expect(first.getByTestId('explanation')).toContainText(questions[0].id);
});

test('a damaged bank blocks quizzes and keeps the records', async ({ learner, page }) => {
  await seed(learner, 10);
  const before = await learner.stored();
  await page.route(/bank-text/, async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({ contentType: 'text/javascript', body: script.replace('truefalse', 'riddle') });
  });
  await learner.launch();
  const message = 'Question data is damaged — please reinstall';
  await expect(page.getByRole('alert')).toContainText(message);
  for (const mode of ['today', 'random']) {
    await learner.startMode(mode);
    await expect(page.getByRole('dialog')).toContainText(message);
    await learner.confirm('OK');
  }
  await learner.expectHome({ answered: 10 });
  await learner.startMode('mock');
  await expect(page.getByText(message)).toHaveCount(2);
  expect(await learner.stored()).toEqual(before);
});

test('questions that could not be fetched are not called damaged, and load on the next try', async ({
  learner,
  page,
}) => {
  await page.route(/bank-text/, (route) => route.abort());
  await learner.launch();
  await learner.startMode('random');
  await expect(page.getByRole('dialog')).toContainText('could not be loaded');
  await learner.confirm('OK');
  await page.unroute(/bank-text/);
  await learner.startMode('random');
  await expect(learner.shown('position')).toHaveText('1/10');
});

test('a render error shows a way back to Home and leaves the records alone', async ({ learner, page }) => {
  await learner.study(oneOfEach);
  await learner.answer(true);
  const before = await learner.stored();
  await page.evaluate(() => {
    const { matchAll } = String.prototype;
    Object.assign(String.prototype, { matchAll: undefined });
    window.mend = () => Object.assign(String.prototype, { matchAll });
  });
  await learner.next();
  await expect(page.getByText('Something went wrong. Your records are safe.')).toBeVisible();
  await page.evaluate(() => window.mend());
  await learner.press('Back to Home');
  await learner.expectHome({ answered: 1 });
  expect(await learner.stored()).toEqual(before);
});
