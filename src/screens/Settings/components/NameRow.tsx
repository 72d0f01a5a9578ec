import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { routes } from '../../../../core/contract';
import { FailureNotice } from '../../../components/account/FailureNotice';
import { nameField } from '../../../components/account/fieldKinds';
import { Button } from '../../../components/atoms/Button';
import { FormTextField } from '../../../components/molecules/FormTextField';
import { ListRow } from '../../../components/molecules/ListRow';
import { Sheet } from '../../../components/organisms/Sheet';
import { useServices } from '../../../context/AppContext';
import { useApiForm } from '../../../hooks/useApiForm';
import { useUser } from '../../../hooks/useUser';

/** The form outlives its sheet, so closing that by accident loses nothing typed. */
export function NameRow(): ReactElement {
  const { sessions } = useServices();
  const { displayName } = useUser();
  const [editing, setEditing] = useState(false);
  const { form, submit, busy, failure } = useApiForm(
    routes.updateProfile,
    { displayName },
    async user => {
      await sessions.updateUser(user);
      setEditing(false);
    },
  );

  return (
    <>
      <ListRow
        icon={User}
        tone="info"
        title="Name"
        subtitle={displayName}
        onPress={() => setEditing(true)}
      />
      <Sheet
        visible={editing}
        title="Your name"
        onClose={() => setEditing(false)}
        footer={<Button label="Save" busy={busy} onPress={submit} />}
      >
        <FormTextField
          {...nameField}
          autoFocus
          control={form.control}
          name="displayName"
          hint="Write it as it appears in your institution’s records."
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
        <FailureNotice error={failure} />
      </Sheet>
    </>
  );
}
