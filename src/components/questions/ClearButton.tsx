import Eraser from 'lucide-react-native/icons/eraser';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { AnswerValue } from '../../../core/contract';
import { isAttempted } from '../../../core/rules/answers';
import { Button } from '../atoms/Button';
import type { InputProps } from './inputProps';

const SteadyButton = memo(Button);

/** Turns into its own undo, so that a slip of the thumb cannot cost an essay. */
export function ClearButton({ question, value, onChange }: InputProps): ReactNode {
  const [clearedById, setClearedById] = useState<Record<string, AnswerValue>>({});
  const cleared = clearedById[question.id] ?? null;
  const canUndo = value === null && cleared !== null;
  const clearOrUndo = useLatestCallback(() => {
    onChange(canUndo ? cleared : null);
    setClearedById({ ...clearedById, [question.id]: value });
  });
  return (
    (canUndo || isAttempted(value)) && (
      <SteadyButton
        label={canUndo ? 'Undo clear' : 'Clear answer'}
        icon={canUndo ? Undo : Eraser}
        variant="plain"
        color="muted"
        compact
        style={styles.button}
        onPress={clearOrUndo}
      />
    )
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
