import { accounts } from './0001-accounts';
import { operations } from './0002-operations';
import { tests } from './0003-tests';
import { attempts } from './0004-attempts';
import { results } from './0005-results';
import { proctoring } from './0006-proctoring';
import { oversight } from './0007-oversight';
import { attemptEnds } from './0008-attempt-ends';
import { userReferences } from './0009-user-references';

/** SQL by name, applied in the names' order. A released migration never changes. */
export const migrations: Record<string, string> = {
  '0001-accounts': accounts,
  '0002-operations': operations,
  '0003-tests': tests,
  '0004-attempts': attempts,
  '0005-results': results,
  '0006-proctoring': proctoring,
  '0007-oversight': oversight,
  '0008-attempt-ends': attemptEnds,
  '0009-user-references': userReferences,
};
