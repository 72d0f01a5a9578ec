import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CandidateRecord, CandidateStatus } from '../../../../core/contract';
import { STATUS_WORDS, formatRoughDuration, nameOf } from '../../../../core/text/oversightWords';
import { formatCountdown, formatDayAndTime } from '../../../../core/text/time';
import { formatNumber } from '../../../../core/text/words';
import { Avatar } from '../../../components/atoms/Avatar';
import { Card } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { StatTile, StatTiles } from '../../../components/atoms/StatTile';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { useServerTime } from '../../../hooks/useServerTime';
import type { Tone } from '../../../theme';
import { useStyles } from '../styles';

const STATUS_TONES: Partial<Record<CandidateStatus, Tone>> = {
  in_progress: 'info',
  submitted: 'success',
  auto_submitted: 'success',
  abandoned: 'warning',
};

export function Summary({ record }: { record: CandidateRecord }): ReactElement {
  const styles = useStyles();
  const { status, test, score, deadline } = record;
  return (
    <Card>
      <Row>
        <Avatar name={nameOf(record)} size={48} />
        <View style={styles.fill}>
          <Text variant="bar" heading>
            {nameOf(record)}
          </Text>
          {record.displayName !== '' && (
            <Text variant="caption" color="muted" selectable>
              {record.email}
            </Text>
          )}
        </View>
      </Row>
      <Row wraps>
        <Chip label={STATUS_WORDS[status]} tone={STATUS_TONES[status]} />
        {record.gradingPending && <Chip label="Grading pending" tone="note" />}
      </Row>
      {deadline !== null && (
        <StatTiles>
          <StatTile
            value={`${record.answered}/${test.questionCount}`}
            label="Answered"
            tone="info"
          />
          {score === null ? (
            <TimeLeft deadline={deadline} />
          ) : (
            <StatTile
              value={`${formatNumber(score)} / ${test.totalMarks}`}
              label="Score"
              tone="success"
            />
          )}
        </StatTiles>
      )}
      {deadline !== null && (
        <View>
          <Moment label="Started" at={record.startedAt} />
          <Moment label="Submitted" at={record.submittedAt} />
          <Moment
            label="Last contact"
            at={record.lastContactAt}
            format={(at, now) => `${formatRoughDuration(now - at)} ago`}
          />
        </View>
      )}
    </Card>
  );
}

function TimeLeft({ deadline }: { deadline: number }): ReactElement {
  const left = useServerTime(now => formatCountdown(deadline - now));
  return <StatTile value={left} label="Time left" tone="note" />;
}

interface MomentProps {
  label: string;
  at: number | null;
  format?(at: number, now: number): string;
}

function Moment({ label, at, format = formatDayAndTime }: MomentProps): ReactElement | null {
  const styles = useStyles();
  const shown = useServerTime(now => at !== null && format(at, now));
  return shown ? (
    <Row wraps>
      <Text variant="caption" color="muted" style={styles.grow}>
        {label}
      </Text>
      <Text variant="captionStrong" tabular>
        {shown}
      </Text>
    </Row>
  ) : null;
}
