import { randomUUID } from 'node:crypto';
import { DEV_PUBLIC_KEY } from '../../dev/devKeys';
import type { HttpPort, HttpRequest } from '../../src/services/ports';
import { keyIdOf, openReply, sealRequest } from './referenceEnvelope';
import type { Binding } from './referenceEnvelope';

export function toHttp({ method, path, bearerToken }: Binding, envelopeText: string): HttpRequest {
  const inHeader = method === 'GET' || method === 'DELETE';
  const headers: Record<string, string> = {
    'X-Key-Id': keyIdOf(DEV_PUBLIC_KEY),
    ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
    ...(inHeader ? { 'X-Envelope': envelopeText } : { 'Content-Type': 'application/json' }),
  };
  return { method, path, headers, body: inHeader ? undefined : envelopeText, timeoutMs: 30_000 };
}

/** One sealed request, such as `'POST /auth/login'`, whose very bytes can be sent again. */
export function prepare(line: string, { accessToken = '', ...fields }: Record<string, any> = {}) {
  const [method, path] = line.split(' ');
  const binding = { method, path, bearerToken: accessToken };
  const { key, envelope } = sealRequest(DEV_PUBLIC_KEY, binding, {
    sentAt: Date.now(),
    opId: randomUUID(),
    ...fields,
  });
  return {
    binding,
    envelope,
    async sendTo({ http }: { http: HttpPort }) {
      const { status, body } = await http.send(toHttp(binding, JSON.stringify(envelope)));
      const { serverTime, ...outcome } = openReply(key, status, JSON.parse(body)).plaintext;
      expect(serverTime).toEqual(expect.any(Number));
      return { status, ...outcome };
    },
  };
}
