export function AdminTestsScreen(): null {
  return null;
}
