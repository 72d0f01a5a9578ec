import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { routes } from '../../../core/contract';
import type { AssignedTest } from '../../../core/contract';
import { Button } from '../../components/atoms/Button';
import { Chip } from '../../components/atoms/Chip';
import { Text } from '../../components/atoms/Text';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Notice } from '../../components/molecules/Notice';
import { Fetched } from '../../components/organisms/Fetched';
import { InnerHeader } from '../../components/organisms/InnerHeader';
import { Screen } from '../../components/templates/Screen';
import { useApiQuery } from '../../hooks/useApi';
import { useServerTime } from '../../hooks/useServerTime';
import type { ScreenProps } from '../../navigation/stack';
import { describeFailure } from '../../services/api/failures';
import { Briefing } from './components/Briefing';
import { Steps } from './components/Steps';
import { useChecklist } from './hooks/useChecklist';
import { useFollowSteps } from './hooks/useFollowSteps';
import { useStartTest } from './hooks/useStartTest';
import { useStyles } from './styles';
import { entryPhase, timingNote } from './timing';

export function PreTestChecksScreen({
  route,
  navigation,
}: ScreenProps<'PreTestChecks'>): ReactElement {
  const assigned = useApiQuery(routes.assignedTests, {});
  const test = assigned.data?.tests.find(({ attempt }) => attempt.id === route.params.attemptId);
  const header = <InnerHeader title="Pre-Test Checks" onBack={navigation.goBack} />;
  if (test) {
    return <BeforeTest test={test} header={header} />;
  }
  return (
    <Screen header={header}>
      <Fetched query={assigned} what="the test">
        {() => (
          <EmptyState
            icon={CalendarX}
            title="This test is no longer available"
            message="Your institution has withdrawn it. Go back to see your other tests."
          />
        )}
      </Fetched>
    </Screen>
  );
}

function BeforeTest({ test, header }: { test: AssignedTest; header: ReactElement }): ReactElement {
  const styles = useStyles();
  const checklist = useChecklist(test);
  const { required, outstanding } = checklist;
  const phase = useServerTime(now => entryPhase(test, now));
  const { start, isStarting, failure } = useStartTest(test.attempt.id);
  const canStart = phase === 'open' && outstanding.length === 0;
  const { scrollRef, reveal } = useFollowSteps(canStart);
  const showsSteps = required.length > 0 && phase !== 'closed';

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      footer={
        <>
          {failure && <Notice tone="danger" message={describeFailure(failure)} />}
          <Button
            label="Start Test"
            variant="accent"
            icon={canStart ? undefined : Lock}
            trailingIcon={canStart ? ArrowRight : undefined}
            disabled={!canStart}
            busy={isStarting}
            onPress={start}
          />
        </>
      }
    >
      <View style={styles.row}>
        <View style={styles.grow}>
          <Text heading variant="bar">
            {test.title}
          </Text>
          {phase !== 'closed' && test.attempt.deadline === null && (
            <Text variant="caption" color="muted">
              The timer starts when you tap Start Test
            </Text>
          )}
        </View>
        {showsSteps && (
          <Chip
            tone="success"
            label={`${required.length - outstanding.length} of ${required.length}`}
          />
        )}
      </View>
      <TimingNotice test={test} />
      {showsSteps && <Steps checklist={checklist} isOpen={phase === 'open'} reveal={reveal} />}
      <Briefing test={test} />
    </Screen>
  );
}

function TimingNotice({ test }: { test: AssignedTest }): ReactElement | null {
  const note = useServerTime(now => timingNote(test, now));
  return note ? <Notice tone="warning" icon={Clock} message={note} /> : null;
}
