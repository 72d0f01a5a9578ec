import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Fetched } from '../../components/organisms/Fetched';
import { InnerHeader } from '../../components/organisms/InnerHeader';
import { Screen } from '../../components/templates/Screen';
import { useTestDrafts } from '../../hooks/useTestDraft';
import type { ScreenProps } from '../../navigation/stack';
import { Editor } from './components/Editor';

export function TestEditorScreen({ route, navigation }: ScreenProps<'TestEditor'>): ReactElement {
  const drafts = useTestDrafts();
  const [testId] = useState(() => route.params.testId ?? drafts.begin().id);
  const opening = useQuery({
    queryKey: ['open draft', testId],
    queryFn: async () => (await drafts.open(testId)).id,
    gcTime: 0,
  });

  if (opening.data) {
    return <Editor testId={testId} />;
  }
  return (
    <Screen header={<InnerHeader title="Edit test" onBack={navigation.goBack} />}>
      <Fetched query={opening} what="the test">
        {() => null}
      </Fetched>
    </Screen>
  );
}
