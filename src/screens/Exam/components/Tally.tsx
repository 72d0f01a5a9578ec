import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { Chip } from '../../../components/atoms/Chip';
import { Row } from '../../../components/atoms/Row';
import { useProgress, type SittingProps } from '../useSitting';

export function Tally({ sitting, style }: SittingProps & { style: ViewStyle }): ReactElement {
  const { answered, marked, unanswered } = useProgress(sitting);
  return (
    <Row wraps style={style}>
      <Chip tone="success" icon={Check} label={`${answered} answered`} />
      <Chip tone="note" icon={Flag} label={`${marked} marked`} />
      <Chip label={`${unanswered} unanswered`} />
    </Row>
  );
}
