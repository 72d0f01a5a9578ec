import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/atoms/Button';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { HandInHere } from '../../../components/organisms/HandInHere';
import { InnerHeader } from '../../../components/organisms/InnerHeader';
import { Screen } from '../../../components/templates/Screen';
import { useStack } from '../../../navigation/stack';
import { isWaitingForOtherDevice } from '../../../services/attempt/selectors';
import { spacing } from '../../../theme';
import type { SittingProps } from '../useSitting';
import { Warnings } from './Warnings';

export function HandingIn({ sitting }: SittingProps): ReactElement {
  return (
    <Screen
      header={<InnerHeader title={sitting.paper.title} />}
      banner={<Warnings sitting={sitting} />}
    >
      <Standing sitting={sitting} />
    </Screen>
  );
}

function Standing({ sitting }: SittingProps): ReactElement {
  const stack = useStack();
  const state = useStore(sitting.state);
  const { handIn, offline, refusal, storageFailed } = state;
  const ending = handIn?.auto ? 'Time is up.' : 'You have finished.';

  if (isWaitingForOtherDevice(state)) {
    return (
      <EmptyState
        icon={Smartphone}
        tone="info"
        title="Waiting for your other device"
        message={`${ending} Connect the device you used last and open Quillseal there, so that all your answers count. If it is gone or has nothing to send, hand in here.`}
      >
        <View style={styles.choices}>
          <Button label="Back to My Tests" onPress={stack.popToTop} />
          <HandInHere handIn={async () => sitting.handInWithoutOtherDevice()} />
        </View>
      </EmptyState>
    );
  }
  if ((offline || refusal !== null) && !storageFailed) {
    return (
      <EmptyState
        icon={ShieldCheck}
        tone="success"
        title="Your answers are safe"
        message={`${ending} Everything is stored on this device, waiting to be sent. Connect as soon as you can, with Quillseal open, and your result will follow.`}
      >
        <Button label="Back to My Tests" variant="outlined" onPress={stack.popToTop} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={CloudUpload}
      tone="info"
      title="Sending your answers…"
      message={`${ending} Your result will appear in a moment.`}
    />
  );
}

const styles = StyleSheet.create({ choices: { gap: spacing.sm } });
