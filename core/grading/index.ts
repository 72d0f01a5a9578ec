export * from './gradeAttempt';
export * from './ranking';
