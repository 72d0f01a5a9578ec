import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '../../../components/atoms/Chip';
import { Row } from '../../../components/atoms/Row';
import type { SittingProps } from '../useSitting';

export function Tally({ sitting, style }: SittingProps & { style: ViewStyle }): ReactElement {
  const { answered, marked } = useStore(sitting.state, state => state.tally);
  return (
    <Row wraps style={style}>
      <Chip tone="success" icon={Check} label={`${answered} answered`} />
      <Chip tone="note" icon={Flag} label={`${marked} marked`} />
      <Chip label={`${sitting.questions.length - answered} unanswered`} />
    </Row>
  );
}
