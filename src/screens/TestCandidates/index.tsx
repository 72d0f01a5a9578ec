export function TestCandidatesScreen(): null {
  return null;
}
