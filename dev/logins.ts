import type { Role } from '../core/contract';

export interface Login {
  role: Role;
  email: string;
  password: string;
  displayName: string;
}

export const DEV_PASSWORD = 'quill-and-ink';
export const DEV_PROCTOR_CODE = 'HAWK42';

export const logins: Login[] = [
  {
    role: 'candidate',
    email: 'asha@ridgeway.test',
    password: DEV_PASSWORD,
    displayName: 'Asha Menon',
  },
  {
    role: 'candidate',
    email: 'tomas@ridgeway.test',
    password: DEV_PASSWORD,
    displayName: 'Tomás Reyes',
  },
  {
    role: 'proctor',
    email: 'proctor@ridgeway.test',
    password: DEV_PASSWORD,
    displayName: 'Grace Okafor',
  },
  {
    role: 'admin',
    email: 'admin@ridgeway.test',
    password: DEV_PASSWORD,
    displayName: 'Daniel Weiss',
  },
];
