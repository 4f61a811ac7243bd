import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { Field } from '../fields/Field';
import { ErrorBanner } from './Banner';
import { Sheet } from './Sheet';

/** Asks why before an action. It closes when `onSubmit(reason)` resolves, and shows the error if that rejects. */
export function ReasonSheet({ visible = true, ...form }) {
  return visible ? <ReasonForm {...form} /> : null;
}

function ReasonForm({ title, message, label, confirmLabel, danger, onSubmit, onClose, children }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const [{ busy, error }, setAttempt] = useState({});

  async function submit() {
    setAttempt({ busy: true });
    try {
      await onSubmit(reason);
      onClose();
    } catch (refusal) {
      setAttempt({ error: refusal });
    }
  }

  const aboutReason = error?.field === 'reason';
  return (
    <Sheet
      title={title}
      dirty={reason.trim() !== ''}
      onClose={onClose}
      footer={
        <Button
          title={confirmLabel ?? title}
          variant={danger ? 'destructive' : 'primary'}
          busy={busy}
          onPress={submit}
        />
      }
    >
      {message ? <Text color="muted">{message}</Text> : null}
      {children}
      <Field
        label={label ?? t('kit.reason')}
        value={reason}
        onChange={setReason}
        error={aboutReason ? error.message : undefined}
        multiline
      />
      <ErrorBanner error={aboutReason ? null : error} />
    </Sheet>
  );
}
