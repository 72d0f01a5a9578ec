import { ApiError } from '../../../core/contract';

const MESSAGES = {
  offline: 'The server can’t be reached. Check your connection and try again.',
  insecure: 'A secure connection could not be made. Try again, or use another network.',
  outdated: 'This version of Quillseal needs updating before it can connect.',
  too_large: 'That is too large to send.',
  faulty_crypto:
    'Encryption is not working correctly on this device. Update the app, or use another device.',
};

/** No envelope was opened, so nothing is known of what the server did. */
export class TransportError extends Error {
  constructor(readonly kind: keyof typeof MESSAGES) {
    super(MESSAGES[kind]);
  }
}

export function isOffline(error: unknown): boolean {
  return error instanceof TransportError && error.kind === 'offline';
}

export function describeFailure(error: unknown): string {
  return error instanceof ApiError || error instanceof TransportError
    ? error.message
    : 'Something went wrong on this device. Please try again.';
}
