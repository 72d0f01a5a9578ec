import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import type { AnswerValue } from '../../../core/contract';
import { StatusStrip } from '../../components/molecules/StatusStrip';
import { InnerHeader } from '../../components/organisms/InnerHeader';
import { QuestionView } from '../../components/questions/QuestionView';
import { Screen } from '../../components/templates/Screen';
import type { ScreenProps } from '../../navigation/stack';

export function QuestionPreviewScreen({
  route,
  navigation,
}: ScreenProps<'QuestionPreview'>): ReactElement {
  const [value, setValue] = useState<AnswerValue>(null);
  return (
    <Screen
      scroll={false}
      header={<InnerHeader title="Preview" onBack={navigation.goBack} />}
      banner={<StatusStrip icon={Eye} tone="info" message="As candidates see it. Try it out." />}
    >
      <QuestionView {...route.params} value={value} onChange={setValue} readOnly={false} />
    </Screen>
  );
}
