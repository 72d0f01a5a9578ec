import Camera from 'lucide-react-native/icons/camera';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MINUTE_MS } from '../../../../core/rules/limits';
import { readTypedNumber } from '../../../../core/text/typedNumber';
import { Card } from '../../../components/atoms/Card';
import { GroupLabel } from '../../../components/atoms/GroupLabel';
import { Text } from '../../../components/atoms/Text';
import { ChoiceRow } from '../../../components/molecules/ChoiceRow';
import { NumberField } from '../../../components/molecules/NumberField';
import { TextField } from '../../../components/molecules/TextField';
import { ToggleRow } from '../../../components/molecules/ToggleRow';
import { DateTimeField } from '../../../components/organisms/DateTimeField';
import type { DraftProps } from '../../../hooks/useTestDraft';
import { useStyles } from '../styles';
import { ProctorCode } from './ProctorCode';

interface DetailCardProps extends DraftProps {
  errorFor(field: string): string | undefined;
}

const CHECKS = [
  {
    setting: 'cameraRequired',
    icon: Camera,
    label: 'Camera monitoring',
    description: 'A preview first, then a self-view',
  },
  {
    setting: 'faceCheckRequired',
    icon: ScanFace,
    label: 'Face check',
    description: 'Matched with the profile photo',
  },
  {
    setting: 'proctorRequired',
    icon: KeyRound,
    label: 'Proctor',
    description: 'Enters a code on each device',
  },
] as const;

const KINDS = [
  { kind: 'full', label: 'Full-length', description: 'One timer for the whole paper' },
  { kind: 'sectional', label: 'Sectional', description: 'Each section can have its own timer' },
] as const;

export function BasicsCard({ draft, state: { content }, errorFor }: DetailCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <TextField
        label="Title"
        autoCapitalize="words"
        value={content.title}
        onChangeText={title => draft.edit({ title })}
        error={errorFor('title')}
      />
      <View role="radiogroup" aria-label="Type of test" style={styles.stack}>
        {KINDS.map(({ kind, ...words }) => (
          <ChoiceRow
            key={kind}
            kind="radio"
            checked={content.kind === kind}
            onPress={() => draft.edit({ kind })}
            {...words}
          />
        ))}
      </View>
    </Card>
  );
}

export function ScheduleCard({
  draft,
  state: { content },
  errorFor,
}: DetailCardProps): ReactElement {
  const { windowStart, windowEnd, durationMin } = content;
  const windowLength = windowEnd - windowStart;
  const isCutShort = windowLength > 0 && windowLength < durationMin * MINUTE_MS;
  return (
    <Card>
      <Text variant="cardTitle" heading>
        Schedule
      </Text>
      <DateTimeField
        label="Opens"
        value={windowStart}
        onChange={opens =>
          draft.edit({
            windowStart: opens,
            windowEnd: opens < windowEnd ? windowEnd : opens + windowLength,
          })
        }
        error={errorFor('windowStart')}
      />
      <DateTimeField
        label="Closes"
        value={windowEnd}
        onChange={closes => draft.edit({ windowEnd: closes })}
        error={errorFor('windowEnd')}
      />
      <NumberField
        label="Duration in minutes"
        value={durationMin}
        read={readTypedNumber}
        onChange={minutes => draft.edit({ durationMin: minutes })}
        hint={
          isCutShort
            ? 'The window is shorter than this, so nobody gets the full time'
            : 'Counted from each candidate’s own start'
        }
        error={errorFor('durationMin')}
      />
    </Card>
  );
}

export function ChecksCard({ draft, state, errorFor }: DetailCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <GroupLabel>Checks before the test</GroupLabel>
      {CHECKS.map(({ setting, ...look }) => (
        <ToggleRow
          key={setting}
          value={state.content[setting]}
          onValueChange={required => draft.edit({ [setting]: required })}
          {...look}
        />
      ))}
      {state.content.proctorRequired && (
        <ProctorCode draft={draft} state={state} error={errorFor('proctorCode')} />
      )}
    </View>
  );
}
