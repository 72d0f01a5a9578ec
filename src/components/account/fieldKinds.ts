import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { MIN_PASSWORD_LENGTH } from '../../../core/rules/limits';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

export const emailField = {
  ...verbatim,
  label: 'E-mail address',
  icon: Mail,
  pill: true,
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
} as const;

export const passwordField = {
  ...verbatim,
  label: 'Password',
  icon: Lock,
  pill: true,
  secure: true,
  autoComplete: 'current-password',
  enterKeyHint: 'go',
} as const;

export const newPasswordField = {
  ...passwordField,
  autoComplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters`,
} as const;

export const nameField = {
  label: 'Full name',
  autoCapitalize: 'words',
  autoCorrect: false,
  autoComplete: 'name',
} as const;

/** For a field whose return key moves on to another, with the keyboard left open. */
export const leadsOn = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;
