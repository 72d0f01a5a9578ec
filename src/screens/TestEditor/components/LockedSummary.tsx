import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { outlineOf, totalsOf } from '../../../../core/rules/outline';
import { fullTimeMin } from '../../../../core/rules/schedule';
import { formatDateAndTime, formatZone } from '../../../../core/text/localTime';
import { Card } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { StatTile, StatTiles } from '../../../components/atoms/StatTile';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { CheckChips } from '../../../components/molecules/CheckChips';
import { ListRow } from '../../../components/molecules/ListRow';
import type { DraftProps } from '../../../hooks/useTestDraft';
import { useStyles } from '../styles';
import { ProctorCode } from './ProctorCode';

export function LockedSummary({ draft, state }: DraftProps): ReactElement {
  const styles = useStyles();
  const { content } = state.saved;
  const { windowStart, windowEnd } = content;
  const outline = outlineOf(content);
  const { questionCount, totalMarks } = totalsOf(outline);
  return (
    <>
      <Card>
        <Row spread>
          <Text variant="bar" style={styles.fill}>
            {content.title}
          </Text>
          <Chip icon={Lock} label="Locked" />
        </Row>
        <CheckChips test={content} />
        <StatTiles>
          <StatTile value={fullTimeMin({ ...content, outline })} label="Minutes" tone="info" />
          <StatTile value={questionCount} label="Questions" tone="success" />
          <StatTile value={totalMarks} label="Marks" tone="note" />
        </StatTiles>
        {content.proctorRequired && state.saved.state !== 'closed' && (
          <ProctorCode draft={draft} state={state} />
        )}
      </Card>
      <ListRow
        icon={CalendarClock}
        title={`From ${formatDateAndTime(windowStart)}`}
        subtitle={formatZone(windowStart)}
      />
      <ListRow
        icon={CalendarX}
        title={`Until ${formatDateAndTime(windowEnd)}`}
        subtitle={formatZone(windowEnd)}
      />
    </>
  );
}
