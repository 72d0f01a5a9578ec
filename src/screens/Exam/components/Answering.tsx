import { useState, type ReactElement } from 'react';
import { Screen } from '../../../components/templates/Screen';
import type { SittingProps } from '../useSitting';
import { useSectionNotices } from '../useSectionNotices';
import { CurrentQuestion } from './CurrentQuestion';
import { ExamHeader, type Panel } from './ExamHeader';
import { Palette } from './Palette';
import { QuestionControls } from './QuestionControls';
import { SubmitDialog } from './SubmitConfirmation';
import { SectionTimer } from './Timers';
import { Warnings } from './Warnings';

/** Each part subscribes to what it shows, so an answer or a turn of the page redraws only that. */
export function Answering({ sitting }: SittingProps): ReactElement {
  const [panel, setPanel] = useState<Panel>();
  const closePanel = (): void => setPanel(undefined);
  useSectionNotices(sitting);
  return (
    <Screen
      scroll={false}
      header={<ExamHeader sitting={sitting} onOpen={setPanel} />}
      banner={<SectionTimer sitting={sitting} />}
      footer={<QuestionControls sitting={sitting} onFinish={() => setPanel('palette')} />}
    >
      <CurrentQuestion sitting={sitting} />
      {/* Beneath the question, so that a flapping network never moves an option under a finger. */}
      <Warnings sitting={sitting} />
      {panel === 'palette' && <Palette sitting={sitting} onClose={closePanel} />}
      {panel === 'submit' && <SubmitDialog sitting={sitting} onCancel={closePanel} />}
    </Screen>
  );
}
