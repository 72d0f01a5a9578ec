import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/atoms/Button';
import { Icon } from '../../../components/atoms/Icon';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { SelfView } from '../../../components/camera/SelfView';
import { Segments } from '../../../components/molecules/Segments';
import { HeaderBar } from '../../../components/organisms/HeaderBar';
import { useKeyboardShown } from '../../../hooks/useKeyboardShown';
import { touchTarget } from '../../../theme';
import type { SittingProps } from '../useSitting';
import { SaveIndicator } from './SaveIndicator';
import { TestTimer } from './Timers';

export type Panel = 'palette' | 'submit';

export function ExamHeader({
  sitting,
  onOpen,
}: SittingProps & { onOpen(panel: Panel): void }): ReactElement {
  // On a small phone the keyboard leaves no room for more than the timer.
  const typing = useKeyboardShown();
  return (
    <HeaderBar>
      <Row>
        <Row wraps style={styles.fill}>
          <TestTimer sitting={sitting} />
          <SaveIndicator sitting={sitting} />
        </Row>
        {sitting.paper.cameraRequired && <SelfView sitting={sitting} />}
        <Button
          label="Submit"
          variant="outlined"
          capsule
          compact
          onPress={() => onOpen('submit')}
        />
      </Row>
      {!typing && sitting.paper.sections.length > 1 && <SectionTabs sitting={sitting} />}
      {!typing && <Progress sitting={sitting} onPress={() => onOpen('palette')} />}
    </HeaderBar>
  );
}

function SectionTabs({ sitting }: SittingProps): ReactElement {
  const sectionId = useStore(sitting.state, () => sitting.current.section.id);
  const phases = useStore(sitting.state, state => state.sectionPhases);
  return (
    <Segments
      label="Sections"
      value={sectionId}
      items={sitting.paper.sections.map(({ id, name }) => ({
        value: id,
        label: name,
        icon: phases[id] === 'open' ? undefined : Lock,
        disabled: phases[id] === 'upcoming',
      }))}
      onChange={chosenId => {
        const first = sitting.questions.find(({ section }) => section.id === chosenId);
        if (first && chosenId !== sectionId) {
          sitting.goTo(first.question.id);
        }
      }}
    />
  );
}

function Progress({ sitting, onPress }: SittingProps & { onPress(): void }): ReactElement {
  const answered = useStore(sitting.state, state => state.tally.answered);
  const total = sitting.questions.length;
  const summary = `${answered}/${total} answered`;
  return (
    <Touchable aria-label={`${summary}. All questions`} onPress={onPress} style={styles.progress}>
      <ProgressBar value={answered} max={total} label="Answered" style={styles.fill} />
      <Text variant="captionStrong" color="muted" tabular>
        {summary}
      </Text>
      <Icon icon={LayoutGrid} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, rowGap: 0 },
  progress: {
    minHeight: touchTarget,
    marginVertical: -6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
});
