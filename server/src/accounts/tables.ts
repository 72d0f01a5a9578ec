import type { Generated } from 'kysely';
import type { Role, ThemePref } from '../../../core/contract';

export type CodePurpose = 'confirm' | 'reset';

export interface AccountTables {
  institutions: { id: Generated<string>; name: string };
  users: {
    id: Generated<string>;
    institutionId: string;
    email: string;
    role: Generated<Role>;
    displayName: Generated<string>;
    passwordHash: string | null;
    emailConfirmedAt: Date | null;
    themePref: Generated<ThemePref>;
    deletionRequestedAt: Date | null;
    profilePhotoId: string | null;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    generation: Generated<number>;
    expiresAt: Date;
  };
  mailedCodes: { userId: string; purpose: CodePurpose; codeHash: Buffer; expiresAt: Date };
  rateLimits: { key: string; points: number; expire: number | null };
}
