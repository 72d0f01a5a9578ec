import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PROCTOR_LOCKED_MESSAGE } from '../../../core/contract';
import type { Checks } from '../../../core/contract';
import { CODE_LENGTH, PROCTOR_TRIES } from '../../../core/rules/limits';
import { counted } from '../../../core/text/words';
import { Button } from '../../components/atoms/Button';
import { Chip } from '../../components/atoms/Chip';
import { IconTile } from '../../components/atoms/IconTile';
import { Text } from '../../components/atoms/Text';
import { CodeField } from '../../components/molecules/CodeField';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Fetched } from '../../components/organisms/Fetched';
import { InnerHeader } from '../../components/organisms/InnerHeader';
import { Screen } from '../../components/templates/Screen';
import { useChecks } from '../../hooks/useChecks';
import type { ScreenProps } from '../../navigation/stack';
import { useCodeForm } from './hooks/useCodeForm';
import { styles } from './styles';

export function ProctorEntryScreen({
  route,
  navigation,
}: ScreenProps<'ProctorEntry'>): ReactElement {
  const { attemptId } = route.params;
  const checks = useChecks(attemptId);
  const header = <InnerHeader title="Proctor Entry" onBack={navigation.goBack} />;
  if (checks.data && checks.data.proctor.attemptsLeft > 0) {
    return <CodeEntry attemptId={attemptId} checks={checks.data} header={header} />;
  }
  return (
    <Screen header={header}>
      <Fetched query={checks} what="your checks">
        {() => (
          <EmptyState
            icon={Lock}
            tone="danger"
            title="No attempts left"
            message={`${PROCTOR_LOCKED_MESSAGE} This screen updates as soon as they do.`}
          />
        )}
      </Fetched>
    </Screen>
  );
}

interface CodeEntryProps {
  attemptId: string;
  checks: Checks;
  header: ReactElement;
}

function CodeEntry({ attemptId, checks, header }: CodeEntryProps): ReactElement {
  const { field, error, verify, isVerifying } = useCodeForm(attemptId, checks);
  const { attemptsLeft } = checks.proctor;
  return (
    <Screen header={header} footer={<Button label="Verify" busy={isVerifying} onPress={verify} />}>
      <View style={styles.form}>
        <View style={styles.introduction}>
          <IconTile icon={KeyRound} tone="accent" size={56} round />
          <Text heading variant="bar" centered>
            Hand this phone to your proctor
          </Text>
          <Text color="muted" centered>
            They will enter this test’s {CODE_LENGTH}-character code to let you begin.
          </Text>
        </View>
        <CodeField
          ref={field.ref}
          label="Proctor code"
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={verify}
          error={error}
          masked
          autoFocus
        />
        <View aria-live="polite" style={styles.attempts}>
          <Chip
            tone={attemptsLeft < PROCTOR_TRIES ? 'warning' : 'neutral'}
            label={`${counted(attemptsLeft, 'attempt')} left`}
          />
        </View>
      </View>
    </Screen>
  );
}
