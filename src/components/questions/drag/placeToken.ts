/** Token ids by slot id. */
export type Placements = Record<string, string>;

export function slotOf(placements: Placements, tokenId: string): string | undefined {
  return Object.keys(placements).find(slotId => placements[slotId] === tokenId);
}

/** With no slot, the token is taken out. One that it displaces goes to where it came from. */
export function placeToken(
  placements: Placements,
  tokenId: string,
  slotId: string | undefined,
): Placements {
  const next = { ...placements };
  const origin = slotOf(placements, tokenId);
  const displaced = slotId && placements[slotId];
  if (origin) {
    delete next[origin];
  }
  if (origin && displaced) {
    next[origin] = displaced;
  }
  if (slotId) {
    next[slotId] = tokenId;
  }
  return next;
}
