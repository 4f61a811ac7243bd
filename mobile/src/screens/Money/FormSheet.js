import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, Sheet, useToast } from '../../components';

/** A sheet around a `useForm`, which closes once `send` has succeeded. */
export function FormSheet({ form, send, title, note, action = title, done, onClose, children }) {
  const { t } = useTranslation();
  const toast = useToast();
  const submit = form.submit(async (values) => {
    await send(values);
    onClose();
    toast(done ?? t('money.saved'));
  });
  const footer = (
    <>
      <ErrorBanner error={form.failure} />
      <Button title={action} busy={form.busy} onPress={submit} />
    </>
  );
  return (
    <Sheet title={title} note={note} dirty={form.formState.isDirty} footer={footer} onClose={onClose}>
      {children}
    </Sheet>
  );
}
