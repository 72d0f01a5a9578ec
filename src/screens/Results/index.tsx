import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Button } from '../../components/atoms/Button';
import { ErrorState } from '../../components/molecules/ErrorState';
import { Notice } from '../../components/molecules/Notice';
import { SkeletonCards } from '../../components/molecules/SkeletonCards';
import { InnerHeader } from '../../components/organisms/InnerHeader';
import { Screen } from '../../components/templates/Screen';
import type { ScreenProps } from '../../navigation/stack';
import { describeFailure } from '../../services/api/failures';
import { FeedbackCard } from './components/FeedbackCard';
import { ScoreCard } from './components/ScoreCard';
import { SectionChart } from './components/SectionChart';
import { SectionTable } from './components/SectionTable';
import { TimeChart } from './components/TimeChart';
import { useResult } from './hooks/useResult';

export function ResultsScreen({ route, navigation }: ScreenProps<'Results'>): ReactNode {
  const { data: result, error, isFetching, refetch } = useResult(route.params.attemptId);
  const retry = (): void => {
    void refetch();
  };

  return (
    <Screen header={<InnerHeader title="Results" onBack={() => navigation.popTo('MyTests')} />}>
      {!result && !error && <SkeletonCards label="Loading your result" />}
      {!result && error && (
        <ErrorState
          title="Your result didn’t load"
          message={describeFailure(error)}
          onRetry={retry}
          retrying={isFetching}
        />
      )}
      {result && (
        <>
          <ScoreCard result={result} />
          {error && (
            <Notice
              tone="warning"
              icon={WifiOff}
              title="Couldn’t check for updates"
              message={describeFailure(error)}
            >
              <Button
                label="Try again"
                variant="outlined"
                compact
                busy={isFetching}
                onPress={retry}
              />
            </Notice>
          )}
          <SectionChart sections={result.sectionScores} />
          <TimeChart seconds={result.secondsPerQuestion} />
          <FeedbackCard sentences={result.feedback} />
          <SectionTable sections={result.sectionScores} />
        </>
      )}
    </Screen>
  );
}
