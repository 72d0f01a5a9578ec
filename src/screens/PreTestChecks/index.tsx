export function PreTestChecksScreen(): null {
  return null;
}
