import Clock from 'lucide-react-native/icons/clock';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Result } from '../../../../core/contract';
import { formatDayAndTime } from '../../../../core/text/time';
import { counted, formatNumber } from '../../../../core/text/words';
import { Card } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { ScoreRing } from '../../../components/atoms/ScoreRing';
import { StatTile, StatTiles } from '../../../components/atoms/StatTile';
import { Text } from '../../../components/atoms/Text';
import { Notice } from '../../../components/molecules/Notice';
import { useServerTime } from '../../../hooks/useServerTime';
import { useStyles } from '../styles';

const NOT_YET = '–';
/** A longer score is set smaller, to stay inside the ring. */
const MAX_LARGE_DIGITS = 5;

export function ScoreCard({ result }: { result: Result }): ReactNode {
  const styles = useStyles();
  const { score, totalMarks, rank, rankOf, percentile } = result;
  const submitted = useServerTime(now => formatDayAndTime(result.submittedAt, now));
  const closes = useServerTime(now => formatDayAndTime(result.windowEnd, now));
  const timedOut = result.state === 'auto_submitted';

  return (
    <Card>
      <View style={styles.headline}>
        <ScoreRing
          value={score}
          max={totalMarks}
          label={`Score ${formatNumber(score)} out of ${totalMarks}`}
        >
          <Text
            variant={String(score).length > MAX_LARGE_DIGITS ? 'bar' : 'title'}
            maxFontSizeMultiplier={1.2}
          >
            {formatNumber(score)}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
            / {totalMarks}
          </Text>
        </ScoreRing>
        <View style={styles.headlineText}>
          <Text variant="cardTitle" heading>
            {result.title}
          </Text>
          <Text variant="caption" color="muted">
            {result.correct} correct of {result.attempted}{' '}
            {result.gradingPending ? 'marked so far' : 'attempted'}
          </Text>
          <View style={styles.row}>
            <Chip
              label={timedOut ? 'Auto-submitted' : 'Submitted'}
              tone={timedOut ? 'warning' : 'success'}
            />
          </View>
          <Text variant="caption" color="muted">
            {submitted}
          </Text>
        </View>
      </View>
      <StatTiles>
        <StatTile label="Accuracy" value={`${result.accuracyPct}%`} tone="success" />
        <StatTile label="Percentile" value={String(percentile ?? NOT_YET)} tone="info" />
        <StatTile label="Rank" value={String(rank ?? NOT_YET)} tone="note" />
      </StatTiles>
      {rank === null ? (
        <Notice icon={Clock} title="Rank updates when the window closes" message={closes} />
      ) : (
        <Text variant="caption" color="muted" aria-live="polite">
          You hold rank {rank} of {rankOf}.
          {result.provisional && ' It is provisional until every paper is in and graded.'}
        </Text>
      )}
      {result.gradingPending && (
        <Notice
          tone="info"
          icon={PenLine}
          title={`${counted(result.pendingMarks, 'mark awaits', 'marks await')} grading`}
          message="Your score can rise once staff have read your written answers."
        />
      )}
    </Card>
  );
}
