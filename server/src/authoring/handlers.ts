import { routes } from '../../../core/contract';
import { serve, slowWrite, write } from '../transport/handler';
import type { Handler } from '../transport/handler';
import { assignCandidates, listAssignments, readPaste, removeAssignment } from './assignments';
import { createTest, deleteTest, publishTest, updateTest } from './editing';
import { issueProctorCode } from './issueCode';
import { listTests, readTest } from './reading';

export const authoringHandlers: Handler[] = [
  serve(routes.listTests, async call => ({ tests: await listTests(call) })),
  serve(routes.readTest, call => readTest(call, call.params.testId)),
  write(routes.createTest, createTest),
  write(routes.updateTest, updateTest),
  write(routes.deleteTest, deleteTest),
  write(routes.publishTest, publishTest),
  write(routes.issueProctorCode, issueProctorCode),
  serve(routes.listAssignments, listAssignments),
  slowWrite(routes.assignCandidates, readPaste, assignCandidates),
  write(routes.removeAssignment, removeAssignment),
];
