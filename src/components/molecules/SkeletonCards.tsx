import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Card } from '../atoms/Card';
import { Skeleton } from '../atoms/Skeleton';

interface SkeletonCardsProps {
  label: string;
  count?: number;
}

export function SkeletonCards({ label, count = 3 }: SkeletonCardsProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={48} height={48} radius={radii.row} />
          <View style={styles.lines}>
            <Skeleton width="70%" />
            <Skeleton width="45%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  card: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.sm },
});
