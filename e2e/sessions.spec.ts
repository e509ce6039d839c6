import { eras, oneOfEach, questions } from './support/bank';
import { expect, test, times } from './support/learner';

const [choice, truefalse, typed, order, year] = oneOfEach;

for (const era of eras) {
  test.describe(() => {
    test.use({ locale: 'ja-JP', viewport: { width: 320, height: 568 } });
    test(`a set of ten in ${era.id} plays to its result`, async ({ learner }) => {
      await learner.launch();
      await learner.openEra(era.id);
      await expect(learner.shown('era-figures').getByTestId('total')).toHaveText(
        String(questions.filter(({ eraId }) => eraId === era.id).length),
      );
      await learner.press('10問をはじめる');
      const played = await learner.play([false, ...times(9, true)]);
      expect(played.map(({ eraId }) => eraId)).toEqual(times(10, era.id));
      await expect(learner.shown('studied-change')).toHaveText('0 → 10');
      await expect(learner.shown('accuracy-change')).toHaveText('— → 90%');
    });
  });
}

test('a unit is studied alone, with the remembered choice, and leads to its next set', async ({ learner, page }) => {
  await learner.launch();
  await learner.openEra('jomon');
  await page.getByRole('radio', { name: '20', exact: true }).click();
  await learner.launch();
  await learner.openEra('jomon');
  await learner.shown('unit-jomon-02').getByRole('button').click();
  const played = await learner.play([false, ...times(19, true)]);
  expect(played.filter(({ id }) => !id.startsWith('jomon-02'))).toEqual([]);
  await learner.press('Next set');
  const next = await learner.question();
  expect(next.id).toMatch(/^jomon-02/);
  expect(played).not.toContain(next);
  await learner.quit();
  await expect(learner.shown('unit-jomon-02').getByTestId('accuracy')).toHaveText('95%');
  await expect(learner.shown('unit-jomon-01').getByTestId('accuracy')).toHaveText('—');
  await learner.press('Review 1 weak question');
  await expect(learner.shown(`row-${played[0].id}`)).toBeVisible();
});

test('one era is reviewed alone, and the next set of a review is what is left', async ({ learner }) => {
  const others = ['nara', 'edo'].map((id) => questions.find(({ eraId }) => eraId === id));
  await learner.study([...others, choice]);
  await learner.play(times(3, false));
  await learner.press('Home');
  await learner.tab('Review');
  await expect(learner.shown(/^row-/)).toHaveCount(3);
  await learner.press('Review this era: Kamakura');
  await expect(learner.shown('position')).toHaveText('1/1');
  expect(await learner.play([true])).toEqual([choice]);
  await learner.press('Next set');
  expect(await learner.play([true])).toEqual([choice]);
  await expect(learner.button('Next set')).toHaveCount(0);
  await learner.press('Home');
  await expect(learner.shown('review-badge')).toHaveText('2');
});

test('the feedback is scrolled to without motion when motion is reduced', async ({ learner, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await learner.study([choice]);
  await page.evaluate(() => {
    const { scroll } = Element.prototype;
    window.behaviors = new Set();
    Element.prototype.scroll = function (options) {
      window.behaviors.add(options.behavior);
      scroll.call(this, options);
    };
  });
  await learner.answer(false);
  await expect(learner.shown('right-answer')).toBeInViewport({ ratio: 1 });
  expect(await page.evaluate(() => [...window.behaviors])).toEqual(['auto']);
});

test('"All remaining" is disabled, with the reason, once an era is studied', async ({ learner, page }) => {
  await learner.launch();
  await learner.openEra('reiwa');
  await page.getByRole('radio', { name: 'All remaining (20)' }).click();
  await learner.press('Start 20 questions');
  await learner.play(times(20, true));
  await expect(learner.button('Next set')).toHaveCount(0);
  await page.goBack();
  await expect(page.getByRole('radio', { name: 'All remaining (0)' })).toBeDisabled();
  await expect(page.getByText('No unstudied questions remain').first()).toBeVisible();
  await page.getByRole('radio', { name: 'All, shuffled' }).click();
  await expect(learner.button('Start 20 questions')).toBeEnabled();
});

test("situation 13: the browser's Back asks as the quit button does", async ({ learner, page }) => {
  await learner.study(oneOfEach);
  await learner.play([true]);
  for (const reply of ['Keep going', 'Quit']) {
    await expect(learner.shown('position')).toHaveText('2/5');
    await page.goBack();
    await learner.confirm(reply);
  }
  await learner.expectHome({ answered: 1 });
  await expect(learner.button('Resume')).toHaveCount(0);
});

test('situation 25: a session quit before any answer leaves no streak and no prompt', async ({ learner }) => {
  await learner.study(oneOfEach);
  await learner.quit();
  await learner.launch();
  await learner.expectHome({ streak: 0 });
  await expect(learner.button('Resume')).toHaveCount(0);
});

test('situation 14: answers at 23:30 and 00:30 in Japan are two days', async ({ learner, page }) => {
  await page.clock.setSystemTime(new Date('2027-02-10T23:30:00+09:00'));
  await learner.study(oneOfEach);
  await learner.play([true]);
  await page.clock.fastForward('01:00:00');
  await learner.play([true]);
  await learner.quit();
  await learner.expectHome({ streak: 2 });
});

test('a session is abandoned after 24 hours, and its answers stay', async ({ learner, page }) => {
  await learner.study(oneOfEach);
  await learner.play([true]);
  await page.clock.fastForward('24:00:00');
  await learner.launch();
  await learner.expectHome({ answered: 1 });
  await expect(learner.button('Resume')).toHaveCount(0);
});

test('situation 18: a mock test keeps its draft and its deadline across a relaunch, and is submitted once', async ({
  learner,
  page,
}) => {
  await learner.study([choice, typed, order, year, truefalse], 'mock');
  await learner.enter(false);
  for (let answered = 0; answered < 4; answered++) {
    await learner.enter(true);
    await learner.next();
  }
  await page.clock.fastForward('10:00');
  await learner.launch();
  await learner.press('Resume');
  await expect(learner.shown('countdown')).toContainText(/1[89]:\d\d/);
  await expect(learner.shown('position')).toHaveText('5/5');
  await learner.press('List / submit');
  await expect(learner.button(/blank$/)).toHaveText(['5']);
  await learner.press('Submit test');
  await learner.confirm('Keep going');
  await learner.press('Question 2, answered');
  await expect(page.getByRole('textbox')).toHaveValue(typed.answer);

  await page.goto('about:blank');
  await page.clock.fastForward('25:00');
  await learner.launch();
  await learner.press('See result');
  await expect(learner.shown('score')).toHaveText('4/5');
  await learner.launch();
  await expect(page.getByText('4 of 4 right')).toBeVisible();
  await learner.startMode('mock');
  await expect(learner.shown('past-score')).toHaveText(['4/5']);
});

test('quitting a mock test records its answers and no score', async ({ learner }) => {
  await learner.study(oneOfEach, 'mock');
  await learner.enter(false);
  await learner.quit();
  await learner.expectHome({ answered: 1, accuracy: '0%' });
  await learner.startMode('mock');
  await expect(learner.button('Start test')).toBeVisible();
  await expect(learner.shown('past-score')).toHaveCount(0);
});

test('with automatic explanations off, the verdict and the right answer still show', async ({ learner, page }) => {
  await learner.launch();
  await learner.tab('Settings');
  await page.getByRole('switch', { name: 'Show the explanation automatically' }).click();
  await learner.study([choice]);
  await learner.answer(false);
  await expect(learner.shown('right-answer')).toBeVisible();
  await expect(learner.shown('explanation')).toHaveCount(0);
  await learner.press('Show explanation');
  await expect(learner.shown('explanation')).toContainText(choice.id);
});
