import { businessDetails } from '@doorstep/core/inputs/business';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, FormField, Sheet, useToast } from '../../components';
import { useForm } from '../../forms/useForm';
import { useSaveBusiness } from '../../queries/setup';

const WITH_AT_SIGN = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false };
const FIELDS = {
  name: { keypad: 'name' },
  address: { multiline: true },
  supportPhone: { keypad: 'phone' },
  supportEmail: WITH_AT_SIGN,
  gstin: { keypad: 'code' },
  upiId: WITH_AT_SIGN,
};

export function BusinessSheet({ business, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const save = useSaveBusiness();
  const defaultValues = Object.fromEntries(Object.keys(FIELDS).map((name) => [name, business[name] ?? '']));
  const form = useForm(businessDetails, { defaultValues });

  const submit = form.submit(async (details) => {
    await save.mutateAsync(details);
    toast(t('setup.business.saved'));
    onClose();
  });

  return (
    <Sheet
      title={t('setup.steps.business.title')}
      note={t('setup.business.note')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={form.failure} />
          <Button large title={t('setup.business.save')} busy={form.busy} onPress={submit} />
        </>
      }
    >
      {Object.entries(FIELDS).map(([name, props]) => (
        <FormField
          key={name}
          control={form.control}
          name={name}
          label={t(`setup.business.labels.${name}`)}
          hint={t(`setup.business.hints.${name}`, { defaultValue: '' })}
          {...props}
        />
      ))}
    </Sheet>
  );
}
