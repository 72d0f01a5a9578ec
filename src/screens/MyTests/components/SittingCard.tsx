import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatTime } from '../../../../core/text/time';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { ListRow } from '../../../components/molecules/ListRow';
import { useStack } from '../../../navigation/stack';
import { isWaitingForOtherDevice, stageOf } from '../../../services/attempt/selectors';
import type { Sitting } from '../../../services/attempt/sitting';

export function SittingCard({ sitting }: { sitting: Sitting }): ReactElement {
  const stack = useStack();
  const { attemptId, paper, schedule } = sitting;
  const waitsForOtherDevice = useStore(sitting.state, isWaitingForOtherDevice);
  const open = (): void => stack.navigate('Exam', { attemptId });

  return useStore(sitting.state, stageOf) === 'answering' ? (
    <Card highlighted role="group" aria-label={paper.title}>
      <ListRow
        bare
        icon={PencilLine}
        tone="success"
        title={paper.title}
        subtitle={`In progress until ${formatTime(schedule.endsAt)}`}
      />
      <Button label="Resume" trailingIcon={ArrowRight} onPress={open} />
    </Card>
  ) : (
    <Card onPress={open}>
      <ListRow
        bare
        icon={CloudUpload}
        tone="warning"
        title={paper.title}
        subtitle={
          waitsForOtherDevice
            ? 'Finished. Waiting for your other device to hand in.'
            : 'Finished. Your answers are on this device, waiting to be sent.'
        }
      />
    </Card>
  );
}
