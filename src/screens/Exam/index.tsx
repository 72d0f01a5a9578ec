export function ExamScreen(): null {
  return null;
}
