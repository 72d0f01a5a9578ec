/** "1 question", "2 questions". */
export function counted(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** With a true minus sign, which a screen reader says aloud. */
export function formatNumber(value: number): string {
  return String(value).replace('-', '−');
}
