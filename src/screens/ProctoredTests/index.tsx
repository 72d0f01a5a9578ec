export function ProctoredTestsScreen(): null {
  return null;
}
