import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import type { Birthday } from './profile';

const REMINDER_HOUR = 9;
const A_LEAP_YEAR = 2024;

export function longestMonth(month: number): number {
  return getDaysInMonth(new Date(A_LEAP_YEAR, month - 1));
}

/** The next 09:00 on the birthday, local time. 29 February falls on the 28th in other years. */
export function nextReminderTs({ month, day }: Birthday, now: number): number {
  function inYear(year: number): number {
    const lastDay = getDaysInMonth(new Date(year, month - 1));
    return new Date(year, month - 1, Math.min(day, lastDay), REMINDER_HOUR).getTime();
  }
  const year = new Date(now).getFullYear();
  return inYear(year) > now ? inYear(year) : inYear(year + 1);
}

export function formatBirthday({ month, day }: Birthday): string {
  const date = new Date(A_LEAP_YEAR, month - 1, day);
  return date.toLocaleDateString(undefined, { month: 'long', day: 'numeric' });
}

export function formatMonth(month: number): string {
  return new Date(A_LEAP_YEAR, month - 1).toLocaleDateString(undefined, { month: 'short' });
}
