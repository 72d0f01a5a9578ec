import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Line, Rect, Svg } from 'react-native-svg';
import { formatDuration } from '../../../../core/text/duration';
import { Card } from '../../../components/atoms/Card';
import { IconButton } from '../../../components/atoms/IconButton';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { useTheme } from '../../../theme';
import { PLOT_HEIGHT, useStyles } from '../styles';

/** A long paper is shown in even pages, so that its bars stay wide enough to tell apart. */
const MAX_BARS = 30;
/** Fewer bars than this grow no wider. */
const WIDEST_AT = 8;
const STUB_HEIGHT = 2;

export function TimeChart({ seconds }: { seconds: number[] }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const longest = Math.max(...seconds);
  const [chosen, setChosen] = useState(seconds.indexOf(longest));
  const average = seconds.reduce((sum, spent) => sum + spent, 0) / seconds.length;
  const pageSize = Math.ceil(seconds.length / Math.ceil(seconds.length / MAX_BARS));
  const first = chosen - (chosen % pageSize);
  const shown = seconds.slice(first, first + pageSize);
  const end = first + shown.length;
  const heightOf = (spent: number): number =>
    Math.max((spent * PLOT_HEIGHT) / (longest || 1), STUB_HEIGHT);
  const averageY = PLOT_HEIGHT - heightOf(average);
  const describe = (index: number): string =>
    `Question ${index + 1}: ${formatDuration(seconds[index] ?? 0)}`;

  return (
    <Card>
      <View style={styles.spread}>
        <Text variant="cardTitle" heading>
          Time per question
        </Text>
        <Text variant="caption" color="muted">
          average {formatDuration(average)}
        </Text>
      </View>
      <View style={styles.stretchedRow}>
        <View style={styles.timeAxis} aria-hidden>
          <Text variant="caption" color="muted">
            {longest || 1} s
          </Text>
          <Text variant="caption" color="muted">
            0
          </Text>
        </View>
        <View style={styles.fill}>
          <View style={styles.bars}>
            {shown.map((spent, offset) => (
              <Touchable
                key={first + offset}
                aria-label={describe(first + offset)}
                style={styles.timeBar}
                onPress={() => setChosen(first + offset)}
              >
                <Svg width={`${70 * Math.min(shown.length / WIDEST_AT, 1)}%`} height={PLOT_HEIGHT}>
                  <Rect
                    y={PLOT_HEIGHT - heightOf(spent)}
                    width="100%"
                    height={heightOf(spent)}
                    rx={3}
                    fill={first + offset === chosen ? colors.marked : colors.primary}
                  />
                </Svg>
              </Touchable>
            ))}
            <View style={styles.overlay}>
              <Svg width="100%" height={PLOT_HEIGHT}>
                <Line
                  x2="100%"
                  y1={averageY}
                  y2={averageY}
                  stroke={colors.muted}
                  strokeDasharray="3 3"
                />
              </Svg>
            </View>
          </View>
          <View style={shown.length > 1 && styles.spread} aria-hidden>
            <Text variant="caption" color="muted" centered>
              Q{first + 1}
            </Text>
            {shown.length > 1 && (
              <Text variant="caption" color="muted">
                Q{end}
              </Text>
            )}
          </View>
        </View>
      </View>
      <Stepper
        label={describe(chosen)}
        unit="question"
        back={chosen - 1}
        forward={chosen + 1}
        count={seconds.length}
        onChoose={setChosen}
      />
      {seconds.length > pageSize && (
        <Stepper
          label={`${first + 1} to ${end} of ${seconds.length}`}
          unit="page"
          back={first - pageSize}
          forward={end}
          count={seconds.length}
          onChoose={setChosen}
        />
      )}
    </Card>
  );
}

interface StepperProps {
  label: string;
  unit: string;
  back: number;
  forward: number;
  count: number;
  onChoose(index: number): void;
}

/** Bars are narrower than a thumb, so each can also be reached with full-size buttons. */
function Stepper({ label, unit, back, forward, count, onChoose }: StepperProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={`Earlier ${unit}`}
        disabled={back < 0}
        onPress={() => onChoose(back)}
      />
      <Text variant="label" centered style={styles.fill} aria-live="polite">
        {label}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={`Later ${unit}`}
        disabled={forward >= count}
        onPress={() => onChoose(forward)}
      />
    </View>
  );
}
