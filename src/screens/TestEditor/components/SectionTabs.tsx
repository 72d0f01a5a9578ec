import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { blankSection } from '../../../../core/authoring/blankForms';
import type { KeyedSection } from '../../../../core/contract';
import { MAX_SECTIONS } from '../../../../core/rules/limits';
import { sectionName } from '../../../../core/text/authoringWords';
import { counted } from '../../../../core/text/words';
import { Button } from '../../../components/atoms/Button';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { Segments } from '../../../components/molecules/Segments';
import { useServices } from '../../../context/AppContext';
import { useNotify } from '../../../context/ToastContext';
import type { TestDraft } from '../../../services/drafts/testDraft';
import { useStyles } from '../styles';

interface SectionTabsProps {
  draft: TestDraft;
  sections: KeyedSection[];
  locked: boolean;
  sectionId: string | undefined;
  onSection(sectionId: string): void;
}

export function SectionTabs({
  draft,
  sections,
  locked,
  sectionId,
  onSection,
}: SectionTabsProps): ReactElement {
  const styles = useStyles();
  const { newId } = useServices();
  const notify = useNotify();

  function addSection(): void {
    if (sections.length >= MAX_SECTIONS) {
      return notify(`A test can have at most ${MAX_SECTIONS} sections`, 'warning');
    }
    const section = blankSection(sections.length + 1, newId);
    draft.edit({ sections: [...sections, section] });
    onSection(section.id);
  }

  return (
    <View>
      <Row>
        <Text variant="cardTitle" heading style={styles.sectionCount}>
          {counted(sections.length, 'section')}
        </Text>
        {!locked && (
          <Button compact variant="plain" label="Add section" icon={Plus} onPress={addSection} />
        )}
      </Row>
      {sectionId && (sections.length > 1 || locked) && (
        <Segments
          label="Sections"
          items={sections.map(section => ({ value: section.id, label: sectionName(section) }))}
          value={sectionId}
          onChange={onSection}
        />
      )}
    </View>
  );
}
