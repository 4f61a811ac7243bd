import { newAdmin } from '@doorstep/core/inputs/operations';
import { formatPhone } from '@doorstep/core/phones';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  ErrorBanner,
  FormField,
  IconButton,
  ListRow,
  ListScreen,
  ReasonSheet,
  Sheet,
} from '../../components';
import { useForm } from '../../forms/useForm';
import { useMe } from '../../queries/me';
import { useAddAdmin, useAdmins, useRemoveAdmin } from '../../queries/operations';

export default function AdminsScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const admins = useAdmins();
  const remove = useRemoveAdmin();
  const [adding, setAdding] = useState(false);
  const [leaving, setLeaving] = useState(null);
  return (
    <ListScreen
      title={t('operations.tools.Admins.title')}
      query={admins}
      gap="sm"
      footer={<Button icon="plus" title={t('operations.admins.add')} onPress={() => setAdding(true)} />}
      renderItem={(admin) => (
        <Card list>
          <ListRow
            leading={<Avatar name={admin.name} size={40} />}
            title={admin.id === me.id ? t('operations.admins.you', { name: admin.name }) : admin.name}
            note={formatPhone(admin.phone)}
            trailing={
              admins.items.length > 1 ? (
                <IconButton
                  icon="account-remove-outline"
                  color="danger"
                  label={t('operations.admins.remove', { name: admin.name })}
                  onPress={() => setLeaving(admin)}
                />
              ) : null
            }
          />
        </Card>
      )}
    >
      {adding ? <NewAdminSheet onClose={() => setAdding(false)} /> : null}
      {leaving ? (
        <ReasonSheet
          danger
          title={t('operations.admins.remove', { name: leaving.name })}
          message={t('operations.admins.removeNote')}
          confirmLabel={t('operations.admins.confirmRemove')}
          onSubmit={(reason) => remove.mutateAsync({ id: leaving.id, reason })}
          onClose={() => setLeaving(null)}
        />
      ) : null}
    </ListScreen>
  );
}

function NewAdminSheet({ onClose }) {
  const { t } = useTranslation();
  const add = useAddAdmin();
  const form = useForm(newAdmin, { defaultValues: { name: '', phone: '' } });
  const save = form.submit((values) => add.mutateAsync(values).then(onClose));
  return (
    <Sheet
      title={t('operations.admins.add')}
      note={t('operations.admins.addNote')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button title={t('kit.save')} busy={form.busy} onPress={save} />}
    >
      <FormField control={form.control} name="name" label={t('operations.admins.name')} keypad="name" />
      <FormField
        control={form.control}
        name="phone"
        label={t('operations.admins.phone')}
        keypad="phone"
        autoComplete="off"
        prefix="+91"
      />
      <ErrorBanner error={form.failure} />
    </Sheet>
  );
}
