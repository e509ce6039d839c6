import { find, himiko, longest, oneOfEach, questions } from './bank';
import { type Learner, expect } from './learner';

const longestCard = ({ choices }) => [...choices].sort((a, b) => b.length - a.length)[0];
const anyPrompt = [...questions].sort((a, b) => b.prompt.length - a.prompt.length)[0];

/** Visits every screen and state, with the bank's longest texts among them, and calls `look` at each. */
export async function tour(learner: Learner, look: (name: string) => Promise<void>) {
  const { text, page } = learner;
  const see = async (name, sign) => {
    await expect(sign.first()).toBeVisible();
    await expect(learner.shown('tap-shield')).toHaveCount(0);
    await look(name);
  };
  await learner.launch();
  await see('home-empty', learner.shown('home-progress'));
  await learner.tab('Review');
  await see('review-empty', page.getByText(text.review.empty));

  const hardest = [longest('choice4', longestCard), longest('order', longestCard), anyPrompt];
  const set = [...new Set([...oneOfEach, himiko, ...hardest, find('choice4')])];
  await learner.study(set);
  for (const [index, { format }] of set.entries()) {
    if (format === 'typed' && index === 2) await learner.press(text.quiz.submit);
    await see(`question-${index}-${format}`, learner.shown(format === 'order' ? 'card' : /^prompt-/));
    await learner.answer(index >= 4 && index !== 6);
    await see(`feedback-${index}-${format}`, learner.shown('verdict'));
    await learner.next();
  }
  await see('result', learner.shown('score'));
  await learner.scrollTo(learner.shown(`row-${set[0].id}`));
  await learner.shown(`row-${set[0].id}`).getByRole('button').click();
  await see('result-open', learner.shown('explanation'));
  await learner.press(text.result.home);
  await see('home', learner.shown('review-badge'));
  await page
    .getByRole('heading', { name: text.figures.byFormat })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await see('home-lower', learner.shown('review-badge'));

  await learner.tab('Review');
  await see('review', learner.shown(/^row-/));
  await learner.tab('Eras');
  await learner.scrollTo(learner.shown('era-kamakura'));
  await learner.shown('era-kamakura').scrollIntoViewIfNeeded();
  await see('eras', learner.shown('era-kamakura'));
  await learner.shown('era-kamakura').click();
  await see('era-detail', learner.shown('era-figures'));
  await learner.press(text.eras.start(10));
  await learner.question();
  await learner.press(text.quiz.quit);
  await see('quit-dialog', page.getByRole('dialog'));
  await learner.launch();
  await see('resume', learner.button(text.home.resume));

  await learner.startMode('mock');
  await see('mock-intro', learner.shown('mix-typed'));
  await learner.press(text.mock.start);
  await learner.confirm(text.quiz.replace);
  await learner.enter(true);
  await see('mock-question', learner.shown('countdown'));
  await learner.press(text.mock.overview);
  await see('mock-overview', learner.button(text.mock.submit));
  await learner.press(text.mock.submit);
  await learner.confirm(text.mock.submit);
  await see('mock-result', learner.shown('score'));
  await learner.press(text.result.home);
  await learner.tab('Settings');
  await see('settings', learner.button(text.settings.reset));
}

export async function setTextScale(learner: Learner, scale) {
  await learner.launch();
  await learner.tab('Settings');
  await learner.page.getByRole('radio', { name: learner.text.settings.textSizes[scale], exact: true }).click();
}
