import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import type { AssignedTest } from '../../../../core/contract';
import { fullTimeMin } from '../../../../core/rules/schedule';
import { formatDayAndTime, formatWait } from '../../../../core/text/time';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { DateTile } from '../../../components/atoms/DateTile';
import { Row } from '../../../components/atoms/Row';
import { CheckChips } from '../../../components/molecules/CheckChips';
import { ListRow } from '../../../components/molecules/ListRow';
import { useServerTime } from '../../../hooks/useServerTime';

export function UpcomingCard({ test }: { test: AssignedTest }): ReactElement {
  const opening = useServerTime(now => formatDayAndTime(test.windowStart, now));
  return (
    <Card role="group" aria-label={test.title}>
      <ListRow
        bare
        leading={<DateTile instant={test.windowStart} />}
        title={test.title}
        subtitle={`${opening} · ${fullTimeMin(test)} min`}
      />
      <CheckChips test={test} />
      <Row wraps spread>
        <Countdown until={test.windowStart} />
        <Button label="Start" icon={Lock} compact disabled onPress={() => {}} />
      </Row>
    </Card>
  );
}

function Countdown({ until }: { until: number }): ReactElement {
  return <Chip tone="info" label={`Opens in ${useServerTime(now => formatWait(until, now))}`} />;
}
