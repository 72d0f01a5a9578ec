export function DeletionRequestsScreen(): null {
  return null;
}
