import { z } from 'zod';

export const KEY_ID_HEADER = 'x-key-id';
export const ENVELOPE_HEADER = 'x-envelope';
export const MAX_CLOCK_SKEW_MS = 5 * 60_000;

/** GET and DELETE have no body that every proxy passes on. */
export function travelsInHeader(method: string): boolean {
  return method === 'GET' || method === 'DELETE';
}

export const requestPlaintextSchema = z.object({
  sentAt: z.number(),
  opId: z.guid().optional(),
  sessionSecret: z.string().optional(),
  body: z.unknown().optional(),
});
export type RequestPlaintext = z.infer<typeof requestPlaintextSchema>;

export const replyPlaintextSchema = z.object({
  serverTime: z.number(),
  body: z.unknown().optional(),
  error: z.looseObject({ code: z.string(), message: z.string() }).optional(),
});
export type ReplyPlaintext = z.infer<typeof replyPlaintextSchema>;
