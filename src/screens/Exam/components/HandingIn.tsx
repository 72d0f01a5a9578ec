import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/atoms/Button';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { InnerHeader } from '../../../components/organisms/InnerHeader';
import { Screen } from '../../../components/templates/Screen';
import { useStack } from '../../../navigation/stack';
import type { SittingProps } from '../useSitting';
import { Warnings } from './Warnings';

export function HandingIn({ sitting }: SittingProps): ReactElement {
  const stack = useStack();
  const { handIn, offline, refusal, storageFailed } = useStore(sitting.state);
  const ending = handIn?.auto ? 'Time is up.' : 'You have finished.';
  const waitsSafely = (offline || refusal !== null) && !storageFailed;
  return (
    <Screen
      header={<InnerHeader title={sitting.paper.title} />}
      banner={<Warnings sitting={sitting} />}
    >
      {waitsSafely ? (
        <EmptyState
          icon={ShieldCheck}
          tone="success"
          title="Your answers are safe"
          message={`${ending} Everything is stored on this device, waiting to be sent. Connect as soon as you can, with Quillseal open, and your result will follow.`}
        >
          <Button label="Back to My Tests" variant="outlined" onPress={stack.popToTop} />
        </EmptyState>
      ) : (
        <EmptyState
          icon={CloudUpload}
          tone="info"
          title="Sending your answers…"
          message={`${ending} Your result will appear in a moment.`}
        />
      )}
    </Screen>
  );
}
