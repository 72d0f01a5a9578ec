import type { Generated } from 'kysely';

export interface OversightTables {
  adminActions: {
    id: Generated<number>;
    attemptId: string;
    adminId: string | null;
    action: string;
    at: Date;
  };
}
