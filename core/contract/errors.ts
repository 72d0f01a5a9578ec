const STATUS_BY_CODE = {
  clock_skew: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  forbidden: 403,
  checks_required: 403,
  not_found: 404,
  conflict: 409,
  email_taken: 409,
  window_not_open: 409,
  window_closed: 409,
  not_started: 409,
  time_over: 409,
  already_submitted: 409,
  not_handed_in: 409,
  photo_required: 409,
  edited_elsewhere: 409,
  test_locked: 409,
  invalid_request: 422,
  op_id_reused: 422,
  wrong_code: 422,
  test_incomplete: 422,
  unreadable_photo: 422,
  photo_too_large: 422,
  no_face: 422,
  several_faces: 422,
  proctor_locked: 423,
  face_locked: 423,
  rate_limited: 429,
  internal: 500,
  busy: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_CODE;

/** Refusals that go out unencrypted, because the request was never opened. */
export const PLAIN_STATUS_BY_CODE = {
  decrypt_failed: 400,
  unknown_key: 400,
  too_large: 413,
  overloaded: 503,
} as const;

export type PlainErrorCode = keyof typeof PLAIN_STATUS_BY_CODE;

export function plainErrorText(code: PlainErrorCode): string {
  return JSON.stringify({ error: { code } });
}

export interface ErrorJson {
  code: string;
  message: string;
  [detail: string]: unknown;
}

/** A refusal that travels inside an envelope. Its message is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {},
    readonly status: number = STATUS_BY_CODE[code],
  ) {
    super(message);
  }

  static fromJson({ code, message, ...details }: ErrorJson, status?: number): ApiError {
    return new ApiError(code as ErrorCode, message, details, status);
  }

  /** Whether the same request may yet succeed, so that this is not its outcome. */
  get isPassing(): boolean {
    return this.status >= 500 || this.code === 'rate_limited' || this.code === 'unauthenticated';
  }

  toJson(): ErrorJson {
    return { ...this.details, code: this.code, message: this.message };
  }
}

export function isApiError(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
