/** How many calls ended each way: `ok`, or a refusal's code. */
async function tally(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.allSettled(calls)) {
    const name = outcome.status === 'fulfilled' ? 'ok' : outcome.reason.code;
    counts[name] = (counts[name] ?? 0) + 1;
  }
  return counts;
}

export function atOnce(count: number, call: (index: number) => Promise<unknown>) {
  return tally(Array.from({ length: count }, (_unused, index) => call(index)));
}
