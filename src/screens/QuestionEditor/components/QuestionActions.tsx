import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { ConfirmDialog } from '../../../components/organisms/ConfirmDialog';
import { useStyles } from '../styles';

interface QuestionActionsProps {
  onUndo: (() => void) | undefined;
  onRemove(): void;
}

export function QuestionActions({ onUndo, onRemove }: QuestionActionsProps): ReactElement {
  const styles = useStyles();
  const [asking, setAsking] = useState(false);
  return (
    <View style={styles.buttons}>
      {onUndo && (
        <Button
          compact
          variant="outlined"
          icon={Undo}
          label="Undo changes"
          onPress={onUndo}
          style={styles.grow}
        />
      )}
      <Button
        compact
        variant="destructive"
        icon={Trash}
        label="Remove question"
        onPress={() => setAsking(true)}
        style={styles.grow}
      />
      <ConfirmDialog
        visible={asking}
        icon={Trash}
        tone="danger"
        title="Remove this question?"
        message="The questions after it move up by one."
        confirmLabel="Remove"
        confirmVariant="destructive"
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          onRemove();
        }}
      />
    </View>
  );
}
