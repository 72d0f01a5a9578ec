import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { withItem, withItemMoved, withoutItem, type Step } from '../../../../core/authoring/edits';
import { isBlank } from '../../../../core/authoring/questionGaps';
import { sectionSchema, type KeyedSection } from '../../../../core/contract';
import { readTypedNumber } from '../../../../core/text/typedNumber';
import { counted } from '../../../../core/text/words';
import { Card } from '../../../components/atoms/Card';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { NumberField } from '../../../components/molecules/NumberField';
import { TextField } from '../../../components/molecules/TextField';
import { ConfirmDialog } from '../../../components/organisms/ConfirmDialog';
import type { DraftProps } from '../../../hooks/useTestDraft';
import { useStyles } from '../styles';

interface SectionCardProps extends DraftProps {
  section: KeyedSection;
  onMoved(sectionId: string): void;
}

const readTimer = (typed: string): number | null =>
  isBlank(typed) ? null : readTypedNumber(typed);

export function SectionCard({ draft, state, section, onMoved }: SectionCardProps): ReactElement {
  const styles = useStyles();
  const [asking, setAsking] = useState(false);
  const { sections, kind } = state.content;
  const place = sections.indexOf(section) + 1;

  const change = (changes: Partial<KeyedSection>): void =>
    draft.editSections(all => withItem(all, { ...section, ...changes }));
  const remove = (): void => draft.editSections(all => withoutItem(all, section.id));
  const errorFor = (field: 'name' | 'timeLimitMin'): string | undefined =>
    sectionSchema.shape[field].safeParse(section[field]).error?.issues[0]?.message;

  function move(step: Step): void {
    draft.editSections(all => withItemMoved(all, section.id, step));
    onMoved(section.id);
  }

  return (
    <Card>
      <TextField
        label="Section name"
        autoCapitalize="words"
        value={section.name}
        onChangeText={name => change({ name })}
        error={isBlank(section.name) ? 'Give the section a name' : errorFor('name')}
      />
      {(kind === 'sectional' || errorFor('timeLimitMin') !== undefined) && (
        <NumberField
          label="Section timer in minutes"
          placeholder="No timer"
          value={section.timeLimitMin}
          read={readTimer}
          onChange={timeLimitMin => change({ timeLimitMin })}
          error={errorFor('timeLimitMin')}
        />
      )}
      {sections.length > 1 && (
        <Row>
          <Text variant="caption" color="muted" style={styles.fill}>
            {place} of {sections.length}
          </Text>
          <IconButton
            filled
            icon={ArrowLeft}
            label="Move section earlier"
            disabled={place === 1}
            onPress={() => move(-1)}
          />
          <IconButton
            filled
            icon={ArrowRight}
            label="Move section later"
            disabled={place === sections.length}
            onPress={() => move(1)}
          />
          <IconButton
            filled
            icon={Trash}
            color="danger"
            label="Remove section"
            onPress={section.questions.length > 0 ? () => setAsking(true) : remove}
          />
        </Row>
      )}
      <ConfirmDialog
        visible={asking}
        icon={Trash}
        tone="danger"
        title="Remove this section?"
        message={`This also removes its ${counted(section.questions.length, 'question')}.`}
        confirmLabel="Remove"
        confirmVariant="destructive"
        onConfirm={remove}
        onCancel={() => setAsking(false)}
      />
    </Card>
  );
}
