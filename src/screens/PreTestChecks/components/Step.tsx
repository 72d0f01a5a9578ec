import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/atoms/Card';
import { Icon } from '../../../components/atoms/Icon';
import { Text } from '../../../components/atoms/Text';
import type { Reveal } from '../hooks/useFollowSteps';
import { useStyles } from '../styles';

interface StepProps {
  number: number;
  status: 'waiting' | 'current' | 'passed';
  title: string;
  caption: string;
  reveal: Reveal;
  /** Mounted only while this is the current step. */
  children?: ReactNode;
}

export function Step({
  number,
  status,
  title,
  caption,
  reveal,
  children,
}: StepProps): ReactElement {
  const styles = useStyles();
  const isCurrent = status === 'current';
  const isPassed = status === 'passed';
  return (
    <View onLayout={({ nativeEvent }) => isCurrent && reveal(nativeEvent.layout)}>
      <Card highlighted={isCurrent} style={isPassed && styles.passedStep}>
        <View
          accessible
          role="group"
          aria-label={`${title}: ${status}. ${caption}`}
          aria-live="polite"
          style={styles.row}
        >
          <View
            style={[styles.disc, isCurrent && styles.currentDisc, isPassed && styles.passedDisc]}
          >
            {isPassed ? (
              <Icon icon={Check} size={16} color="onAccent" strokeWidth={3} />
            ) : (
              <Text variant="label" color={isCurrent ? 'onPrimary' : 'muted'}>
                {number}
              </Text>
            )}
          </View>
          <View style={styles.grow}>
            <Text variant="cardTitle">{title}</Text>
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          </View>
        </View>
        {isCurrent && children}
      </Card>
    </View>
  );
}
