import { randomInt } from 'node:crypto';
import { ApiError, MAILED_CODE_LIFETIME_MIN } from '../../../core/contract';
import { CODE_LENGTH, MINUTE_MS } from '../../../core/rules/limits';
import { queueMail } from '../mail/outbox';
import type { Context } from '../services';
import type { CodePurpose } from './tables';

// Wider than a proctor code's, because anyone may guess at every account's reset code.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const WORDING: Record<CodePurpose, { subject: string; action: string }> = {
  confirm: { subject: 'Confirm your Quillseal address', action: 'confirm your e-mail address' },
  reset: { subject: 'Reset your Quillseal password', action: 'choose a new password' },
};

/** Replaces any earlier code. For an id that is nobody's it does the same work and sends nothing. */
export async function mailCode(
  context: Context,
  userId: string,
  purpose: CodePurpose,
): Promise<void> {
  const { db, now } = context;
  const code = Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
  const codeHash = hashCode(context, userId, purpose, code);
  const expiresAt = new Date(now + MAILED_CODE_LIFETIME_MIN * MINUTE_MS);
  await db
    .insertInto('mailedCodes')
    .columns(['userId', 'purpose', 'codeHash', 'expiresAt'])
    .expression(
      db
        .selectFrom('users')
        .select(({ val }) => [
          'id',
          val(purpose).as('purpose'),
          val(codeHash).as('codeHash'),
          val(expiresAt).as('expiresAt'),
        ])
        .where('id', '=', userId),
    )
    .onConflict(conflict =>
      conflict.columns(['userId', 'purpose']).doUpdateSet({ codeHash, expiresAt }),
    )
    .execute();

  const { subject, action } = WORDING[purpose];
  const text = [
    `Enter this code in Quillseal to ${action}:`,
    code,
    `It works once, for ${MAILED_CODE_LIFETIME_MIN} minutes. Don’t share it with anyone.`,
    'If you didn’t ask for it, you can ignore this message.',
  ].join('\n\n');
  await queueMail(context, { userId, subject, text, expiresAt: expiresAt.getTime() });
}

/** Deleting is the check, so two requests cannot both use one code. */
export async function redeemCode(
  context: Context,
  userId: string,
  purpose: CodePurpose,
  code: string,
): Promise<void> {
  await context.db
    .deleteFrom('mailedCodes')
    .where('userId', '=', userId)
    .where('purpose', '=', purpose)
    .where('codeHash', '=', hashCode(context, userId, purpose, code))
    .where('expiresAt', '>', new Date(context.now))
    .returning('userId')
    .executeTakeFirstOrThrow(() => wrongCode());
}

export function wrongCode(): ApiError {
  return new ApiError(
    'wrong_code',
    'That code is wrong or has expired. Check the newest e-mail, or send a new code.',
    { field: 'code' },
  );
}

function hashCode(
  { secrets }: Context,
  userId: string,
  purpose: CodePurpose,
  code: string,
): Buffer {
  return secrets.digest('mailed code', userId, purpose, code);
}
