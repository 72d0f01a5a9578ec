import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { isAttempted } from '../../../../core/rules/answers';
import type { PlacedQuestion } from '../../../../core/rules/schedule';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { radii, spacing, themedStyles, useTheme } from '../../../theme';
import type { SittingProps } from '../useSitting';

const INKS = {
  answered: 'onAnswered',
  unanswered: 'onUnanswered',
  marked: 'onMarked',
  locked: 'muted',
} as const;

interface PaletteCellProps extends SittingProps {
  placed: PlacedQuestion;
  size: number;
  isCurrent: boolean;
  onChosen(): void;
}

export function PaletteCell({
  sitting,
  placed: { question, section, number },
  size,
  isCurrent,
  onChosen,
}: PaletteCellProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const revision = useStore(sitting.state, state => state.answers[question.id]?.revision);
  const locked = useStore(sitting.state, state => state.sectionPhases[section.id] === 'upcoming');
  const progress = isAttempted(revision?.value ?? null) ? 'answered' : 'unanswered';
  const marked = revision?.markedForReview;
  const look = (locked && 'locked') || (marked && 'marked') || progress;
  const side = size - 2 * spacing.xs;
  const sign = { size: 12, strokeWidth: 3, color: colors[INKS[look]] };

  return (
    <Touchable
      aria-label={[
        `Question ${number}`,
        locked ? 'locked' : progress,
        marked && 'marked for review',
        isCurrent && 'current',
      ]
        .filter(Boolean)
        .join(', ')}
      disabled={locked}
      style={[
        styles.cell,
        styles[look],
        { width: side, height: side },
        isCurrent && styles.current,
      ]}
      onPress={() => {
        sitting.goTo(question.id);
        onChosen();
      }}
    >
      <Text variant="bodyStrong" color={INKS[look]}>
        {number}
      </Text>
      {progress === 'answered' && <View style={[styles.tick, marked && styles.tickOnMarked]} />}
      {marked && <Flag {...sign} style={styles.corner} />}
      {locked && <Lock {...sign} style={styles.corner} />}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  current: { boxShadow: `0 0 0 2px ${colors.card}, 0 0 0 4px ${colors.heading}` },
  cell: {
    margin: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
    borderWidth: 1,
  },
  answered: { backgroundColor: colors.answered, borderColor: colors.answeredEdge },
  unanswered: { backgroundColor: colors.unanswered, borderColor: colors.unansweredEdge },
  marked: { backgroundColor: colors.marked, borderColor: colors.markedEdge },
  locked: { backgroundColor: colors.inset, borderColor: colors.hairline },
  corner: { position: 'absolute', top: 4, left: 4 },
  // Two borders of a tilted box: fifty SVG ticks make the palette slow to open.
  tick: {
    position: 'absolute',
    top: 4,
    right: 7,
    width: 5,
    height: 9,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.onAnswered,
    transform: [{ rotate: '45deg' }],
  },
  tickOnMarked: { borderColor: colors.onMarked },
}));
