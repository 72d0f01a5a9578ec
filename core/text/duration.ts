/** "45 s", "2 min 5 s" or "1 h 10 min". */
export function formatDuration(totalSeconds: number): string {
  const seconds = Math.round(totalSeconds);
  const hours = Math.floor(seconds / 3600);
  const amounts = { h: hours, min: Math.floor(seconds / 60) % 60, s: hours > 0 ? 0 : seconds % 60 };
  const parts = Object.entries(amounts).filter(([, amount]) => amount > 0);
  return parts.map(([unit, amount]) => `${amount} ${unit}`).join(' ') || '0 s';
}
