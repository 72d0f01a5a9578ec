export function ProctorEntryScreen(): null {
  return null;
}
