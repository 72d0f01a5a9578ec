export function matchesExactly(answer: string, key: string): boolean {
  return tidy(answer) === tidy(key);
}

export function matchesIgnoringCase(answer: string, key: string): boolean {
  return matchesExactly(foldCase(answer), foldCase(key));
}

/** Undoes what phone keyboards type unasked. NFC, unlike NFKC, keeps x² apart from x2. */
function tidy(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[‘’‚‛]/g, "'")
    .replace(/[“”„‟]/g, '"')
    .replace(/—/g, '--')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Down and then up, so that ß, ẞ and SS meet, as do σ and ς. */
function foldCase(text: string): string {
  return text.toLowerCase().toUpperCase();
}
