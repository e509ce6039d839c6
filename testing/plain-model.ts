// The rules once more, as a plain recount of a list of answers. It shares no code with the app.

export const dateIn = (zone, time) => new Intl.DateTimeFormat('sv-SE', { timeZone: zone }).format(time);

const dayBefore = (date) => new Date(Date.parse(date) - 86_400_000).toISOString().slice(0, 10);

export function recountStats(answers) {
  const ids = [...new Set(answers.map(({ questionId }) => questionId))];
  return Object.fromEntries(
    ids.map((id) => {
      const own = answers.filter(({ questionId }) => questionId === id);
      const lastMiss = own.map(({ isCorrect }) => isCorrect).lastIndexOf(false);
      const reviewsSince = own.slice(lastMiss + 1).filter(({ mode }) => mode === 'review').length;
      const correct = own.filter(({ isCorrect }) => isCorrect).length;
      return [
        id,
        { attempts: own.length, correct, missCount: own.length - correct, isWeak: lastMiss >= 0 && reviewsSince < 2 },
      ];
    }),
  );
}

export function recountDays(answers) {
  const days = {};
  for (const { localDate } of answers) days[localDate] = (days[localDate] ?? 0) + 1;
  return days;
}

export function recountStreak(answers, today) {
  const days = recountDays(answers);
  let day = [today, ...Object.keys(days)].sort().at(-1);
  if (!days[day]) day = dayBefore(day);
  let streak = 0;
  for (; days[day]; day = dayBefore(day)) streak++;
  return streak;
}

/** A tally's stats in the shape of `recountStats`. */
export function statsOf({ stats }) {
  return Object.fromEntries(
    [...stats].map(([id, { attempts, correct, missCount, isWeak }]) => [id, { attempts, correct, missCount, isWeak }]),
  );
}
