import dayjs from 'dayjs';
import { counted } from './words';

const pad = (value: number): string => String(value).padStart(2, '0');

/** "04:36" or "3:58:12". Rounds up, so that it reads 00:00 only when time is up. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(Math.ceil(remainingMs / 1000), 0);
  const hours = Math.floor(seconds / 3600);
  const rest = `${pad(Math.floor(seconds / 60) % 60)}:${pad(seconds % 60)}`;
  return hours > 0 ? `${hours}:${rest}` : rest;
}

/** A countdown within a day, and "5 days" beyond. */
export function formatWait(instant: number, now: number): string {
  const days = dayjs(instant).diff(now, 'day', true);
  return days < 1 ? formatCountdown(instant - now) : counted(Math.round(days), 'day');
}

export function formatTime(instant: number): string {
  return dayjs(instant).format('HH:mm');
}

/** "Today, 14:00" or "Tue 12 Jan, 09:00", in the device's zone. */
export function formatDayAndTime(instant: number, now: number): string {
  const day = dayjs(instant);
  const daysAway = Math.round(day.startOf('day').diff(dayjs(now).startOf('day'), 'day', true));
  const nearby = ['Yesterday', 'Today', 'Tomorrow'][daysAway + 1];
  return `${nearby ?? day.format(day.isSame(now, 'year') ? 'ddd D MMM' : 'D MMM YYYY')}, ${formatTime(instant)}`;
}

/** "14:00" today, and with its day otherwise. */
export function formatWhen(instant: number, now: number): string {
  return dayjs(instant).format(dayjs(instant).isSame(now, 'day') ? 'HH:mm' : 'D MMM, HH:mm');
}
