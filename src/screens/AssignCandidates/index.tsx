import type { ReactElement } from 'react';
import { InnerHeader } from '../../components/organisms/InnerHeader';
import { Screen } from '../../components/templates/Screen';
import type { ScreenProps } from '../../navigation/stack';
import { PasteCard } from './components/PasteCard';
import { Roster } from './components/Roster';

export function AssignCandidatesScreen({
  route,
  navigation,
}: ScreenProps<'AssignCandidates'>): ReactElement {
  const { testId } = route.params;
  return (
    <Screen header={<InnerHeader title="Assign candidates" onBack={navigation.goBack} />}>
      <PasteCard testId={testId} />
      <Roster testId={testId} />
    </Screen>
  );
}
