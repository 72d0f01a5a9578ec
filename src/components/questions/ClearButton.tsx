import Eraser from 'lucide-react-native/icons/eraser';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { AnswerValue } from '../../../core/contract';
import { isAttempted } from '../../../core/rules/answers';
import { Button } from '../atoms/Button';
import type { InputProps } from './inputProps';

/** Turns into its own undo, so that a slip of the thumb cannot cost an essay. */
export function ClearButton({ value, onChange }: InputProps): ReactNode {
  const [cleared, setCleared] = useState<AnswerValue>(null);
  const canUndo = value === null && cleared !== null;
  return (
    (canUndo || isAttempted(value)) && (
      <Button
        label={canUndo ? 'Undo clear' : 'Clear answer'}
        icon={canUndo ? Undo : Eraser}
        variant="plain"
        color="muted"
        compact
        style={styles.button}
        onPress={() => {
          onChange(canUndo ? cleared : null);
          setCleared(value);
        }}
      />
    )
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
