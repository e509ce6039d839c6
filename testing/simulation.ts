import * as fc from 'fast-check';

import { rightAnswerOf } from '@/domain/grading';
import { sample, seededRandom } from '@/domain/random';

import { openStore, wrongAnswerOf } from './history';
import { MemoryStore } from './memory-store';
import { dateIn } from './plain-model';
import { BANK } from './questions';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

export const POOL = BANK.filter((_, index) => index % 100 === 0);

const step = (weight, name, argument = fc.constant(null)) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), argument),
});

export const anyStep = fc.oneof(
  step(5, 'start', fc.constantFrom('era', 'today', 'random', 'review', 'review', 'mock', 'mock')),
  step(20, 'answer', fc.boolean()),
  step(1, 'quit'),
  step(2, 'submit'),
  step(
    3,
    'wait',
    fc.constantFrom(7 * MINUTE, 31 * MINUTE, 600 * MINUTE, DAY, 2 * DAY, 400 * DAY, -20 * MINUTE, -DAY, -400 * DAY),
  ),
  step(1, 'fly', fc.constantFrom('Asia/Tokyo', 'Pacific/Honolulu', 'Europe/London')),
  step(1, 'moveDates'),
  step(2, 'checkpoint'),
  step(1, 'relaunch'),
  step(1, 'reset'),
);

/** Plays steps on the real store and, beside it, keeps the plain list of answers that they should leave. */
export class Simulation {
  clock = { now: Date.parse('2027-03-27T10:00:00Z') };
  zone = 'Asia/Tokyo';
  answers = [];
  open = null;

  constructor(
    seed,
    public storage = new MemoryStore(),
  ) {
    this.random = seededRandom(String(seed));
  }

  /** A copy of the model as it stands, on other storage, not yet launched. */
  fork(entries) {
    const { clock, zone, answers, open } = this;
    return Object.assign(
      new Simulation('fork', new MemoryStore(entries)),
      JSON.parse(JSON.stringify({ clock, zone, answers, open })),
    );
  }

  async relaunch() {
    setTimeZone(this.zone);
    this.store = await openStore(this.storage, POOL, this.clock);
  }

  start(mode) {
    this.endInModel();
    const questionIds = sample(POOL, mode === 'mock' ? 8 : 4, this.random).map(({ id }) => id);
    this.store.start({ mode, questionIds, dailyDate: mode === 'today' ? this.today() : null });
    const sessionId = this.store.getState().run.session.id;
    this.open = {
      sessionId,
      mode,
      left: [...questionIds],
      drafts: [],
      startedAt: this.clock.now,
      timeLeft: 30 * MINUTE,
    };
  }

  answer(isCorrect) {
    if (!this.open?.left.length) return;
    const { sessionId, mode, left, drafts } = this.open;
    const question = POOL.find(({ id }) => id === left[0]);
    const answer = { sessionId, mode, questionId: left.shift(), isCorrect, at: this.clock.now };
    const given = isCorrect ? rightAnswerOf(question) : wrongAnswerOf(question);
    if (mode === 'mock') {
      drafts.push(answer);
      return this.store.draft(question, given);
    }
    this.count(answer);
    if (left.length === 0) this.open = null;
    this.store.answer(question, given);
  }

  quit() {
    this.endInModel();
    this.store.end('abandoned');
  }

  submit() {
    if (this.open?.mode !== 'mock') return;
    this.endInModel();
    this.store.end('completed');
  }

  wait(time) {
    this.clock.now += time;
    if (this.open?.mode === 'mock') this.open.timeLeft -= Math.max(0, time);
    if (this.open && (this.open.timeLeft <= 0 || this.clock.now - this.open.startedAt >= DAY)) this.endInModel();
    this.store.followClock();
  }

  fly(zone) {
    this.zone = zone;
    setTimeZone(zone);
  }

  moveDates() {
    this.answers = this.answers.map((answer) =>
      answer.localDate > this.today() ? { ...answer, localDate: this.today() } : answer,
    );
    this.store.moveFutureDatesToToday();
  }

  checkpoint() {
    this.store.saveCheckpoint();
  }

  reset() {
    return this.store.reset().then(
      () => Object.assign(this, { answers: [], open: null }),
      () => {},
    );
  }

  today() {
    return dateIn(this.zone, this.clock.now);
  }

  count(answer) {
    const localDate = [dateIn(this.zone, answer.at), this.answers.at(-1)?.localDate ?? ''].sort()[1];
    this.answers.push({ ...answer, localDate });
  }

  endInModel() {
    for (const answer of (this.open?.drafts ?? []).sort((a, b) => a.at - b.at)) this.count(answer);
    this.open = null;
  }
}
