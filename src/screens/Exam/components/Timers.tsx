import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { MINUTE_MS } from '../../../../core/rules/limits';
import type { SectionSpan } from '../../../../core/rules/schedule';
import { formatCountdown } from '../../../../core/text/time';
import { Icon } from '../../../components/atoms/Icon';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { useAnnouncement } from '../../../components/molecules/useAnnouncement';
import { useServerTime } from '../../../hooks/useServerTime';
import { radii, spacing, themedStyles } from '../../../theme';
import { useUpcomingSection, type SittingProps } from '../useSitting';

/** The last five minutes, or the last fifth of a short test. */
const warningSpan = (totalMs: number): number => Math.min(5 * MINUTE_MS, totalMs / 5);

export function TestTimer({ sitting: { schedule } }: SittingProps): ReactElement {
  const styles = useStyles();
  const { startsAt, endsAt } = schedule;
  const nearlyOver = useServerTime(now => endsAt - now <= warningSpan(endsAt - startsAt));
  const color = nearlyOver ? 'warning' : 'heading';
  useAnnouncement(nearlyOver ? 'Time is nearly up. The test will submit itself.' : undefined);
  return (
    <Row style={[styles.pill, nearlyOver && styles.warning]}>
      <Icon icon={nearlyOver ? Hourglass : Timer} size={18} color={color} />
      <Text role="timer" accessibilityHint="Time left" variant="bar" color={color} tabular>
        <TimeLeft until={endsAt} />
      </Text>
    </Row>
  );
}

/** Follows the section whose time is running, whichever one is being read. */
export function SectionTimer({ sitting }: SittingProps): ReactNode {
  const running = useStore(sitting.state, ({ sectionPhases }) =>
    sitting.schedule.sections.find(
      ({ timed, sectionId }) => timed && sectionPhases[sectionId] === 'open',
    ),
  );
  return running && <SectionStrip sitting={sitting} span={running} />;
}

function SectionStrip({ sitting, span }: SittingProps & { span: SectionSpan }): ReactElement {
  const styles = useStyles();
  const inView = useStore(sitting.state, () => sitting.current.span === span);
  const upcoming = useUpcomingSection(sitting);
  const nearlyOver = useServerTime(now => span.closesAt - now <= MINUTE_MS / 2);
  const color = nearlyOver ? 'warning' : 'info';
  return (
    <Row style={[styles.strip, nearlyOver && styles.warning]}>
      <Icon icon={Hourglass} size={14} color={color} />
      <Text variant="captionStrong" color={color} tabular style={styles.message}>
        {inView ? 'This section' : `The section “${span.name}”`} closes in{' '}
        <TimeLeft until={span.closesAt} />
        {inView && upcoming !== undefined && ', then the next opens'}
      </Text>
    </Row>
  );
}

/** The only part of the exam that a tick redraws. */
function TimeLeft({ until }: { until: number }): string {
  return useServerTime(now => formatCountdown(until - now));
}

const useStyles = themedStyles(({ colors }) => ({
  pill: {
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  strip: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    backgroundColor: colors.infoBg,
  },
  message: { flexShrink: 1 },
  warning: { backgroundColor: colors.warningBg },
}));
