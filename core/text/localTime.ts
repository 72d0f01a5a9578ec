import dayjs from 'dayjs';

/** A reading of the device's own calendar and clock. */
export interface LocalTime {
  /** "2027-03-28". */
  day: string;
  hour: string;
  minute: string;
}

export function localTimeOf(instant: number): LocalTime {
  const local = dayjs(instant);
  return { day: local.format('YYYY-MM-DD'), hour: local.format('HH'), minute: local.format('mm') };
}

/** Null for a time that the clocks skip. A time that they repeat means its first occurrence. */
export function instantOf({ day, hour, minute }: LocalTime): number | null {
  const date = dayjs(day).toDate();
  const instant = date.setHours(Number(hour), Number(minute));
  return date.getHours() === Number(hour) && date.getMinutes() === Number(minute) ? instant : null;
}

/** "London time (UTC+01:00)", with the offset in force at that instant. */
export function formatZone(instant: number): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const place = timeZone.replace(/.*\//, '').replace(/_/g, ' ');
  return `${place} time (UTC${dayjs(instant).format('Z')})`;
}

/** "Sun 28 Mar 2027, 09:00". */
export function formatDateAndTime(instant: number): string {
  return dayjs(instant).format('ddd D MMM YYYY, HH:mm');
}
