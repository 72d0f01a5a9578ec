import type { Generated } from 'kysely';
import type { AdminAction } from '../../../core/contract';

export interface OversightTables {
  adminActions: {
    id: Generated<number>;
    attemptId: string;
    adminId: string | null;
    action: AdminAction;
    at: Date;
  };
}
