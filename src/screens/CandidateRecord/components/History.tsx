import Flag from 'lucide-react-native/icons/flag';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { routes } from '../../../../core/contract';
import type { HistoryEntry } from '../../../../core/contract';
import {
  ACTION_WORDS,
  EVENT_WORDS,
  FLAG_WORDS,
  byAdmin,
} from '../../../../core/text/oversightWords';
import { formatDayAndTime } from '../../../../core/text/time';
import { Card } from '../../../components/atoms/Card';
import { IconTile } from '../../../components/atoms/IconTile';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { Pager } from '../../../components/molecules/Pager';
import type { Paging } from '../../../components/molecules/Pager';
import { Fetched } from '../../../components/organisms/Fetched';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useServerTime } from '../../../hooks/useServerTime';
import { useStyles } from '../styles';

const WORDS = { ...EVENT_WORDS, ...FLAG_WORDS, ...ACTION_WORDS };
const TILES = {
  log: { icon: Smartphone, tone: 'neutral' },
  flag: { icon: Flag, tone: 'warning' },
  admin: { icon: ShieldCheck, tone: 'info' },
} as const;

export function History({
  attemptId,
  paging,
}: {
  attemptId: string;
  paging: Paging;
}): ReactElement {
  const query = useLiveQuery(routes.candidateHistory, { attemptId, body: { page: paging.page } });
  return (
    <Fetched query={query} what="the session log">
      {({ total, entries }) =>
        total === 0 ? (
          <EmptyState
            icon={ScrollText}
            title="Nothing logged"
            message="Checks, interruptions, flags and admins’ actions appear here."
          />
        ) : (
          <>
            <Card role="list" aria-label="Session log, newest first">
              {entries.map((entry, index) => (
                <Entry key={index} entry={entry} />
              ))}
            </Card>
            <Pager total={total} {...paging} />
          </>
        )
      }
    </Fetched>
  );
}

function Entry({ entry }: { entry: HistoryEntry }): ReactElement {
  const styles = useStyles();
  const when = useServerTime(now => formatDayAndTime(entry.at, now));
  return (
    <Row accessible role="listitem">
      <IconTile {...TILES[entry.source]} />
      <View style={styles.fill}>
        <Text variant="label" color="heading">
          {WORDS[entry.what]}
        </Text>
        <Text variant="caption" color="muted">
          {entry.source === 'admin' ? `${when} · ${byAdmin(entry.adminName)}` : when}
        </Text>
      </View>
    </Row>
  );
}
