import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { readAddressList } from '../../../../core/authoring/addressList';
import { isBlank } from '../../../../core/authoring/questionGaps';
import { routes } from '../../../../core/contract';
import { counted } from '../../../../core/text/words';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { TextField } from '../../../components/molecules/TextField';
import { ConfirmDialog } from '../../../components/organisms/ConfirmDialog';
import { useApiMutation } from '../../../hooks/useApi';
import { useStack } from '../../../navigation/stack';
import { describeFailure } from '../../../services/api/failures';
import { Report } from './Report';

export function PasteCard({ testId }: { testId: string }): ReactElement {
  const navigation = useStack();
  const [list, setList] = useState('');
  const [leaving, setLeaving] = useState<NavigationAction>();
  const settledList = useDeferredValue(list);
  const found = useMemo(() => readAddressList(settledList).addresses.length, [settledList]);
  const assigning = useApiMutation(routes.assignCandidates, {
    onSuccess(_report, { body }) {
      const { unreadable } = readAddressList(body.list);
      setList(unreadable.map(entry => entry.text).join('\n'));
    },
  });

  usePreventRemove(!isBlank(list), ({ data }) => setLeaving(data.action));

  return (
    <Card>
      <TextField
        label="E-mail addresses"
        multiline
        height={150}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="email"
        placeholder={'asha@college.edu\nBen Li <ben@college.edu>'}
        value={list}
        onChangeText={setList}
        editable={!assigning.isPending}
        hint="Paste a list or a spreadsheet column. People need not have registered yet."
        error={assigning.error ? describeFailure(assigning.error) : undefined}
      />
      <Button
        icon={UserPlus}
        label={found > 0 ? `Add ${counted(found, 'candidate')}` : 'Add candidates'}
        disabled={isBlank(list)}
        busy={assigning.isPending}
        onPress={() => assigning.mutate({ testId, body: { list } })}
      />
      {assigning.data && <Report {...assigning.data} />}
      <ConfirmDialog
        visible={leaving !== undefined}
        icon={UserPlus}
        tone="warning"
        title="Leave without adding them?"
        message="What is still in the box has not been assigned."
        confirmLabel="Leave"
        cancelLabel="Stay"
        onCancel={() => setLeaving(undefined)}
        onConfirm={() => leaving && navigation.dispatch(leaving)}
      />
    </Card>
  );
}
