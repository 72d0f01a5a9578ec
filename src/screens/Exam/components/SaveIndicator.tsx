import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Activity, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../../components/atoms/Icon';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { spacing } from '../../../theme';
import type { SittingProps } from '../useSitting';

/** Says "Saved" only when the server has acknowledged every answer. */
export function SaveIndicator({ sitting }: SittingProps): ReactNode {
  const unsent = useStore(sitting.state, state => state.tally.unsent);
  const refused = useStore(sitting.state, state => state.tally.firstRefusedId);
  return (
    (unsent > 0 || !refused) && (
      <Row style={styles.indicator}>
        {/* Both stay mounted: they swap on every answer, and building an SVG would slow the tap. */}
        <Activity mode={unsent > 0 ? 'visible' : 'hidden'}>
          <Icon icon={Smartphone} size={16} color="muted" />
        </Activity>
        <Activity mode={unsent > 0 ? 'hidden' : 'visible'}>
          <Icon icon={CloudCheck} size={16} color="muted" />
        </Activity>
        <Text variant="captionStrong" color="muted">
          {unsent > 0 ? `${unsent} to send` : 'Saved'}
        </Text>
      </Row>
    )
  );
}

const styles = StyleSheet.create({ indicator: { gap: spacing.xs } });
