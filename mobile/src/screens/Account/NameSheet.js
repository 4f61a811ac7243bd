import { profileChange } from '@doorstep/core/inputs/accounts';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, FormField, Sheet } from '../../components';
import { useForm } from '../../forms/useForm';
import { useMe, useUpdateMe } from '../../queries/me';

export function NameSheet({ onClose }) {
  const { t } = useTranslation();
  const update = useUpdateMe();
  const form = useForm(profileChange, { defaultValues: { name: useMe().name } });
  const save = form.submit((values) => update.mutateAsync(values).then(onClose));
  return (
    <Sheet
      title={t('account.rename')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button title={t('kit.save')} busy={form.busy} onPress={save} />}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('account.name')}
        keypad="name"
        autoComplete="name"
        onSubmitEditing={save}
      />
      <ErrorBanner error={form.failure} />
    </Sheet>
  );
}
