import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { StatusStrip } from '../../../components/molecules/StatusStrip';
import type { Sitting } from '../../../services/attempt/sitting';
import type { SittingState } from '../../../services/attempt/types';
import type { SittingProps } from '../useSitting';

export function Warnings({ sitting }: SittingProps): ReactNode {
  const trouble = useStore(sitting.state, state => troubleIn(state, sitting));
  const offline = useStore(sitting.state, state => state.offline);
  if (trouble) {
    return <StatusStrip tone="danger" icon={TriangleAlert} message={trouble} />;
  }
  return offline && <StatusStrip icon={WifiOff} message="Offline – answers saved on device" />;
}

function troubleIn(state: SittingState, sitting: Sitting): string | undefined {
  if (state.storageFailed) {
    return 'This device can’t store your answers. Keep the app open and online, and tell your proctor.';
  }
  if (state.refusal) {
    return `${state.refusal} Your answers are kept on this device. Tell your proctor.`;
  }
  const refused = sitting.find(state.tally.firstRefusedId ?? '');
  return (
    refused && `Your last change to question ${refused.number} was not accepted. Answer it again.`
  );
}
