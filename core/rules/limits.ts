export const MINUTE_MS = 60_000;

/** An answer still counts when it was made this long after its section closed. */
export const GRACE_MS = 120_000;
/** An automatic submit with more time than this left came from a wrong clock. */
export const EARLY_AUTO_SUBMIT_MS = 30_000;
/** Passed checks lapse, so that they cannot be carried out of the hall. */
export const CHECK_LIFETIME_MS = 30 * MINUTE_MS;

export const CODE_LENGTH = 6;
export const PROCTOR_TRIES = 5;
export const FACE_TRIES = 3;
export const FACE_PASS_SCORE = 0.8;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_DURATION_MIN = 600;
export const MAX_SECTIONS = 50;
export const MAX_QUESTIONS = 1000;
export const MAX_CANDIDATES = 20_000;
export const MAX_MARKS = 1000;
/** Options, blanks, slots or tokens in one question. */
export const MAX_PARTS = 20;
export const MAX_CHARS = { short: 200, paragraph: 2000, long: 5000, blank: 200 } as const;
