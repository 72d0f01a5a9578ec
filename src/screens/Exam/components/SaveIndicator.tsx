import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../../components/atoms/Icon';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { firstRefusedQuestionId, unsentRevisions } from '../../../services/attempt/selectors';
import { spacing } from '../../../theme';
import type { SittingProps } from '../useSitting';

/** Says "Saved" only when the server has acknowledged every answer. */
export function SaveIndicator({ sitting }: SittingProps): ReactNode {
  const unsent = useStore(sitting.state, state => unsentRevisions(state).length);
  const refused = useStore(sitting.state, firstRefusedQuestionId);
  return (
    (unsent > 0 || !refused) && (
      <Row style={styles.indicator}>
        <Icon icon={unsent > 0 ? Smartphone : CloudCheck} size={16} color="muted" />
        <Text variant="captionStrong" color="muted">
          {unsent > 0 ? `${unsent} to send` : 'Saved'}
        </Text>
      </Row>
    )
  );
}

const styles = StyleSheet.create({ indicator: { gap: spacing.xs } });
