import type { ReactElement } from 'react';
import { readTypedNumber } from '../../../../core/text/typedNumber';
import { Card } from '../../../components/atoms/Card';
import { NumberField } from '../../../components/molecules/NumberField';
import type { FieldsProps } from '../hooks/useQuestionForm';
import { useStyles } from '../styles';

/** "−1" and "1" both take one mark off, and an empty field takes none. */
const readPenalty = (typed: string): number => Math.abs(readTypedNumber(typed.trim() || '0'));

export function MarksCard({ question, errors, onChange }: FieldsProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.pair}>
      <NumberField
        decimal
        label="Marks"
        value={question.marks}
        read={readTypedNumber}
        onChange={marks => onChange({ ...question, marks })}
        error={errors.marks}
        style={styles.fill}
      />
      {'options' in question && (
        <NumberField
          decimal
          label="Negative marks"
          value={question.negativeMarks}
          read={readPenalty}
          onChange={negativeMarks => onChange({ ...question, negativeMarks })}
          error={errors.negativeMarks}
          style={styles.fill}
        />
      )}
      {'maxChars' in question && (
        <NumberField
          label="Character limit"
          value={question.maxChars}
          read={readTypedNumber}
          onChange={maxChars => onChange({ ...question, maxChars })}
          error={errors.maxChars}
          style={styles.fill}
        />
      )}
    </Card>
  );
}
