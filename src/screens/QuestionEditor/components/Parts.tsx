import Plus from 'lucide-react-native/icons/plus';
import Remove from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_PARTS } from '../../../../core/rules/limits';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { IconButton } from '../../../components/atoms/IconButton';
import { Text } from '../../../components/atoms/Text';
import { FieldMessage } from '../../../components/molecules/FieldMessage';
import { TextField, type TextFieldProps } from '../../../components/molecules/TextField';
import { useServices } from '../../../context/AppContext';
import { useStyles } from '../styles';

interface PartsCardProps {
  title: string;
  hint: string;
  error: string | undefined;
  addLabel: string;
  onAdd(id: string): void;
  children: ReactNode[];
}

/** A question's options, slots or tokens. */
export function PartsCard({
  title,
  hint,
  error,
  addLabel,
  onAdd,
  children,
}: PartsCardProps): ReactElement {
  const { newId } = useServices();
  const isFull = children.length >= MAX_PARTS;
  return (
    <Card>
      <View>
        <Text variant="cardTitle" heading>
          {title}
        </Text>
        <FieldMessage hint={hint} error={error} />
      </View>
      {children}
      <Button
        compact
        variant="outlined"
        icon={Plus}
        label={isFull ? `At most ${MAX_PARTS}` : addLabel}
        disabled={isFull}
        onPress={() => onAdd(newId())}
      />
    </Card>
  );
}

interface PartFieldProps extends TextFieldProps {
  onRemove(): void;
  leading?: ReactNode;
}

export function PartField({
  label,
  onRemove,
  leading,
  ...fieldProps
}: PartFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.part}>
      {leading}
      <TextField
        label={label}
        style={styles.fill}
        trailing={
          <IconButton icon={Remove} color="muted" label={`Remove ${label}`} onPress={onRemove} />
        }
        {...fieldProps}
      />
    </View>
  );
}
