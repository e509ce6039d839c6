import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** yyyy-MM-dd in the device's time zone. These sort as text. */
export type LocalDate = string;

export function localDateOf(time: number | Date): LocalDate {
  return formatISO(time, { representation: 'date' });
}

/** Noon, because daylight saving removes midnight in some zones. */
export function noonOf(date: LocalDate): Date {
  return parseISO(`${date}T12:00`);
}

export function shiftDate(date: LocalDate, days: number): LocalDate {
  return localDateOf(addDays(noonOf(date), days));
}

export function laterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}
