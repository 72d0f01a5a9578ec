import type { HttpPort, HttpRequest } from '../../src/services/ports';
import type { SimulatedTime } from '../support/simulatedTime';
import type { Chance } from './chance';

const FAULT_RATE = 0.05;
const LONGEST_DELAY_MS = 45_000;

/** Drops, repeats, delays and corrupts requests and replies, each independently. */
export function badNetwork(server: HttpPort, time: SimulatedTime, chance: Chance): HttpPort {
  const fault = () => chance.happens(FAULT_RATE);
  const planLeg = () => ({
    dropped: fault(),
    delayMs: fault() ? chance.below(LONGEST_DELAY_MS) : 40,
    corruptAt: fault() ? chance.below(100_000) : undefined,
  });

  async function travel(text: string, { dropped, delayMs, corruptAt }: ReturnType<typeof planLeg>) {
    await (dropped ? new Promise(() => {}) : time.sleep(delayMs));
    if (corruptAt === undefined) {
      return text;
    }
    const index = corruptAt % text.length;
    return text.slice(0, index) + (text[index] === 'A' ? 'B' : 'A') + text.slice(index + 1);
  }

  async function deliver(request: HttpRequest) {
    const [there, back] = [planLeg(), planLeg()];
    if (fault()) {
      time.after(chance.below(LONGEST_DELAY_MS), () => server.send(request));
    }
    const response = await server.send({ ...request, body: await travel(request.body!, there) });
    return { ...response, body: await travel(response.body, back) };
  }

  return {
    send: request =>
      new Promise((resolve, reject) => {
        const cancelTimeout = time.after(request.timeoutMs, () => reject(new Error('Timed out')));
        deliver(request).then(resolve, reject).finally(cancelTimeout);
      }),
  };
}
