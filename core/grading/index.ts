export * from './gradeAttempt';
export * from './ranking';
export { isGradedByStaff } from './markAnswer';
