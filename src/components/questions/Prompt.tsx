import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import type { Question } from '../../../core/contract';
import { BLANK_PATTERN } from '../../../core/rules/answers';
import { penaltyOf } from '../../../core/rules/outline';
import { counted, formatNumber } from '../../../core/text/words';
import { Chip } from '../atoms/Chip';
import { Row } from '../atoms/Row';
import { Text } from '../atoms/Text';
import { Notice } from '../molecules/Notice';
import { instructionFor } from './instructions';

export function Prompt({
  question,
  number,
  readOnly,
}: {
  question: Question;
  number: number;
  readOnly?: boolean;
}): ReactElement {
  const penalty = penaltyOf(question);
  return (
    <>
      <Row wraps spread>
        <Text heading variant="cardTitle">
          Question {number}
        </Text>
        <Row wraps>
          <Chip tone="success" label={`+${counted(question.marks, 'mark')}`} />
          {penalty > 0 && <Chip tone="danger" label={`${formatNumber(-penalty)} if wrong`} />}
        </Row>
      </Row>
      <Text variant="question">{promptOf(question)}</Text>
      {readOnly ? (
        <Notice tone="neutral" icon={Lock} message="This answer can no longer be changed" />
      ) : (
        <Notice message={instructionFor(question)} />
      )}
    </>
  );
}

/** Numbers the blanks, to match their fields. */
function promptOf({ type, prompt }: Question): string {
  let blank = 0;
  return type === 'fill' ? prompt.replace(BLANK_PATTERN, () => `___(${++blank})___`) : prompt;
}
