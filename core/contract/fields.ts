import { z } from 'zod';

const LAST_INSTANT = Date.UTC(3000, 0);
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Lower case, as PostgreSQL returns it. */
export const idSchema = z.guid().toLowerCase();

/** Unix milliseconds. */
export const instantSchema = z.int().min(0).max(LAST_INSTANT);

export const emptySchema = z.object({});

/** Text that PostgreSQL can hold. */
export function textSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(text => !UNSTORABLE.test(text), 'Remove the unreadable characters from this text');
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long')
  .pipe(z.email('Enter an e-mail address like name@college.edu'));
