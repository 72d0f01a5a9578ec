import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { withItem, withoutItem } from '../../../../core/authoring/edits';
import type { KeyedQuestionOf } from '../../../../core/contract';
import { Icon } from '../../../components/atoms/Icon';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import type { FieldsProps } from '../hooks/useQuestionForm';
import { useStyles } from '../styles';
import { PartField, PartsCard } from './Parts';

export function DragForm({
  question,
  errors,
  onChange,
}: FieldsProps<KeyedQuestionOf<'drag'>>): ReactElement {
  const styles = useStyles();
  const { slots, tokens, answerKey } = question;
  const change = (changes: Partial<typeof question>): void => onChange({ ...question, ...changes });
  const keyWithout = (slotOrTokenId: string): typeof answerKey =>
    Object.fromEntries(Object.entries(answerKey).filter(pair => !pair.includes(slotOrTokenId)));

  const tokenChoices = (slotId: string): ReactElement[] =>
    tokens.map(({ id, text }, index) => {
      const isCorrect = answerKey[slotId] === id;
      return (
        <Touchable
          key={id}
          role="radio"
          aria-checked={isCorrect}
          onPress={() => change({ answerKey: { ...keyWithout(id), [slotId]: id } })}
          style={[styles.pick, styles.token, isCorrect && styles.picked]}
        >
          {isCorrect && <Icon icon={Check} size={16} color="onAccent" />}
          <Text
            variant="label"
            color={isCorrect ? 'onAccent' : 'text'}
            numberOfLines={2}
            style={styles.tokenText}
          >
            {text.trim() || `Token ${index + 1}`}
          </Text>
        </Touchable>
      );
    });

  return (
    <>
      <PartsCard
        title="Tokens"
        hint="What candidates drag, shuffled. Spare ones make it harder."
        error={errors.tokens}
        addLabel="Add token"
        onAdd={id => change({ tokens: [...tokens, { id, text: '' }] })}
      >
        {tokens.map(({ id, text }, index) => (
          <PartField
            key={id}
            label={`Token ${index + 1}`}
            value={text}
            onChangeText={typed => change({ tokens: withItem(tokens, { id, text: typed }) })}
            onRemove={() => change({ tokens: withoutItem(tokens, id), answerKey: keyWithout(id) })}
          />
        ))}
      </PartsCard>
      <PartsCard
        title="Slots"
        hint="Label each slot, then tap the token that belongs in it."
        error={errors.slots ?? errors.answerKey}
        addLabel="Add slot"
        onAdd={id => change({ slots: [...slots, { id, label: '' }] })}
      >
        {slots.map(({ id, label }, index) => (
          <View key={id} style={styles.stack}>
            <PartField
              label={`Slot ${index + 1}`}
              value={label}
              onChangeText={typed => change({ slots: withItem(slots, { id, label: typed }) })}
              onRemove={() => change({ slots: withoutItem(slots, id), answerKey: keyWithout(id) })}
            />
            <View
              role="radiogroup"
              aria-label={`Correct token for slot ${index + 1}`}
              style={styles.buttons}
            >
              {tokenChoices(id)}
            </View>
          </View>
        ))}
      </PartsCard>
    </>
  );
}
