import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { routes } from '../../../../core/contract';
import type { CandidateRecord, ReplyOf } from '../../../../core/contract';
import { CHECK_LIFETIME_MS, FACE_PASS_SCORE, MINUTE_MS } from '../../../../core/rules/limits';
import { Text } from '../../../components/atoms/Text';
import { ListRow } from '../../../components/molecules/ListRow';
import { Fetched } from '../../../components/organisms/Fetched';
import { useApiQuery } from '../../../hooks/useApi';
import { useStyles } from '../styles';
import { ActionButton } from './ActionButton';
import { ConcernCard } from './ConcernCard';

const ADMIT_QUESTION = {
  title: 'Is this the same person?',
  message: `The phone that took this capture passes the face check, and has ${CHECK_LIFETIME_MS / MINUTE_MS} minutes to start.`,
  confirmLabel: 'Admit',
};

interface FaceCardProps {
  record: CandidateRecord;
  captureId: number;
}

export function FaceCard({ record, captureId }: FaceCardProps): ReactElement {
  const { attemptId } = record;
  const locked = record.needs.includes('face_locked');
  const [opened, setOpened] = useState(false);
  const shown = locked || opened;
  const query = useApiQuery(
    routes.faceComparison,
    { attemptId, body: { captureId } },
    { enabled: shown },
  );
  if (!shown) {
    return (
      <ListRow
        icon={ScanFace}
        title="Face check"
        subtitle="Compare the photos"
        onPress={() => setOpened(true)}
      />
    );
  }
  return (
    <ConcernCard
      icon={ScanFace}
      tone={locked ? 'warning' : 'neutral'}
      title={locked ? 'Face check failed' : 'Face check'}
      message={
        locked
          ? `${record.faceFailCount} captures did not match. Matching fails some people more often than others, so compare the photos yourself.`
          : 'The last capture, beside the photo that it was checked against.'
      }
      actions={
        locked && (
          <>
            <ActionButton
              attemptId={attemptId}
              request={{ action: 'reset_face' }}
              label="Reset face tries"
              variant="outlined"
            />
            {query.data && (
              <ActionButton
                attemptId={attemptId}
                request={{ action: 'admit_face', captureId }}
                label="Admit"
                question={{ ...ADMIT_QUESTION, children: <Comparison {...query.data} /> }}
              />
            )}
          </>
        )
      }
    >
      <Fetched query={query} what="the photos">
        {comparison => <Comparison {...comparison} />}
      </Fetched>
    </ConcernCard>
  );
}

function Comparison({
  profilePhoto,
  capture,
  score,
}: ReplyOf<typeof routes.faceComparison>): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.columns}>
        <Photo label="Profile photo" jpeg={profilePhoto} />
        <Photo label="Last capture" jpeg={capture} />
      </View>
      <Text variant="caption" color="muted" centered>
        Match score {Math.floor(score * 100)} of 100. A pass needs {FACE_PASS_SCORE * 100}.
      </Text>
    </>
  );
}

function Photo({ label, jpeg }: { label: string; jpeg: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.photoColumn}>
      <Image
        accessible
        aria-label={label}
        source={{ uri: `data:image/jpeg;base64,${jpeg}` }}
        resizeMode="contain"
        style={styles.photo}
      />
      <Text variant="captionStrong" centered aria-hidden>
        {label}
      </Text>
    </View>
  );
}
