import type { ColumnType } from 'kysely';

/** Written as JSON text, since pg would turn an array into a PostgreSQL array. */
export type Json<Value, Insert = string> = ColumnType<Value, Insert, string>;

export function toInstant(date: Date | null | undefined): number | null {
  return date?.getTime() ?? null;
}
