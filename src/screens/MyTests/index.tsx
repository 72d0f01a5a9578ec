export function MyTestsScreen(): null {
  return null;
}
