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
  QueryState,
  ReasonSheet,
  Screen,
  Sheet,
} from '../../components';
import { useForm } from '../../forms/useForm';
import { useAddAdmin, useAdmins, useRemoveAdmin } from '../../queries/operations';

export default function AdminsScreen() {
  const { t } = useTranslation();
  const admins = useAdmins();
  const remove = useRemoveAdmin();
  const [adding, setAdding] = useState(false);
  const [leaving, setLeaving] = useState(null);
  return (
    <Screen
      title={t('operations.tools.Admins.title')}
      onRefresh={admins.refetch}
      footer={<Button icon="plus" title={t('operations.admins.add')} onPress={() => setAdding(true)} />}
    >
      <QueryState query={admins}>
        {({ items }) => (
          <Card list>
            {items.map((admin) => (
              <ListRow
                key={admin.id}
                leading={<Avatar name={admin.name} size={40} />}
                title={admin.name}
                note={formatPhone(admin.phone)}
                trailing={
                  items.length > 1 ? (
                    <IconButton
                      icon="account-remove-outline"
                      color="danger"
                      label={t('operations.admins.remove', { name: admin.name })}
                      onPress={() => setLeaving(admin)}
                    />
                  ) : null
                }
              />
            ))}
          </Card>
        )}
      </QueryState>
      {adding ? <NewAdminSheet onClose={() => setAdding(false)} /> : null}
      {leaving ? (
        <ReasonSheet
          danger
          title={t('operations.admins.remove', { name: leaving.name })}
          message={t('operations.admins.removeNote')}
          onSubmit={(reason) => remove.mutateAsync({ id: leaving.id, reason })}
          onClose={() => setLeaving(null)}
        />
      ) : null}
    </Screen>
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
