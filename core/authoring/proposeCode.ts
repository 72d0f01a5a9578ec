import { CODE_LENGTH } from '../rules/limits';

/** Without 0 O Q, 1 I L, 2 Z, 5 S, 6 G, 8 B and U V, which are mistaken for each other. */
const ALPHABET = 'ACDEFHJKMNPRTWXY3479';

export function proposeProctorCode(randomBytes: (length: number) => Uint8Array): string {
  let code = '';
  while (code.length < CODE_LENGTH) {
    // A draw past the alphabet's end adds nothing, which keeps every character equally likely.
    code += [...randomBytes(CODE_LENGTH)].map(byte => ALPHABET.charAt(byte % 32)).join('');
  }
  return code.slice(0, CODE_LENGTH);
}
