import { randomUUID } from 'node:crypto';
import { routes } from '../../core/contract';
import type { TestContent } from '../../core/contract';
import { DEV_PROCTOR_CODE } from '../../dev/logins';
import { openTestSettings } from '../../dev/seed/questions';
import type { Client } from './client';

/** Creates, assigns and publishes a test through the API alone. */
export async function publishTo(
  { call }: Client,
  email: string,
  details: Partial<TestContent> & Pick<TestContent, 'sections'>,
) {
  const testId = randomUUID();
  const content = { ...openTestSettings(Date.now()), ...details };
  const proctorCode = content.proctorRequired ? DEV_PROCTOR_CODE : undefined;
  const created = await call(routes.createTest, { body: { id: testId, content, proctorCode } });
  await call(routes.assignCandidates, { testId, body: { list: email } });
  return { testId, content, ...(await call(routes.publishTest, { testId, body: created })) };
}
