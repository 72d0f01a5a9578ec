import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { questionNumber } from '../../../../core/authoring/edits';
import type { Problem } from '../../../../core/authoring/problems';
import type { KeyedSection } from '../../../../core/contract';
import { sectionName } from '../../../../core/text/authoringWords';
import { counted } from '../../../../core/text/words';
import { Text } from '../../../components/atoms/Text';
import { ListRow } from '../../../components/molecules/ListRow';
import { Sheet } from '../../../components/organisms/Sheet';

const MOST_SHOWN = 30;

interface ProblemsSheetProps {
  visible: boolean;
  problems: Problem[];
  sections: KeyedSection[];
  onChoose(problem: Problem): void;
  onClose(): void;
}

function placeOf({ field, sectionId, questionId }: Problem, sections: KeyedSection[]): string {
  const section = sections.find(({ id }) => id === sectionId);
  if (!section) {
    return field === 'sections' ? 'Questions' : 'Details';
  }
  return questionId
    ? `${sectionName(section)} · Question ${questionNumber(sections, section.id, questionId)}`
    : sectionName(section);
}

export function ProblemsSheet({
  problems,
  sections,
  onChoose,
  ...sheetProps
}: ProblemsSheetProps): ReactElement {
  return (
    <Sheet title={`${counted(problems.length, 'thing')} to finish first`} {...sheetProps}>
      {problems.slice(0, MOST_SHOWN).map((problem, index) => (
        <ListRow
          key={index}
          title={problem.message}
          subtitle={placeOf(problem, sections)}
          icon={CircleAlert}
          tone="warning"
          onPress={() => onChoose(problem)}
        />
      ))}
      {problems.length > MOST_SHOWN && (
        <Text color="muted" centered>
          and {problems.length - MOST_SHOWN} more
        </Text>
      )}
    </Sheet>
  );
}
