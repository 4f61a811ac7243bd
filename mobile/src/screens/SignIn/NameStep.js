import { personName, signIn } from '@doorstep/core/inputs/accounts';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner, FormField, Stack } from '../../components';
import { useForm } from '../../forms/useForm';
import { useVerifyCode } from '../../queries/sign-in';
import { linkedReferralCode } from '../../services/host';

const newcomer = signIn.pick({ referralCode: true }).extend({ name: personName });

export function NameStep({ phone, code, profile, onResend }) {
  const { t } = useTranslation();
  const verify = useVerifyCode();
  const form = useForm(newcomer, { defaultValues: { name: '', referralCode: linkedReferralCode, ...profile } });
  const finish = form.submit((values) => verify.mutateAsync({ phone, code, ...values }));

  return (
    <Stack gap="lg">
      <FormField
        control={form.control}
        name="name"
        label={t('signIn.name.label')}
        keypad="name"
        autoComplete="name"
        autoFocus
        onSubmitEditing={finish}
      />
      <FormField
        control={form.control}
        name="referralCode"
        label={t('signIn.name.referral')}
        hint={t('signIn.name.referralHint')}
        keypad="code"
        onSubmitEditing={finish}
      />
      {form.failure?.code === 'code_expired' ? (
        <Banner
          tone="danger"
          message={form.failure.message}
          action={{
            title: t('signIn.code.resend'),
            onPress: form.submit(({ name, referralCode = '' }) => onResend({ name, referralCode })),
          }}
        />
      ) : (
        <ErrorBanner error={form.failure} onRetry={form.failure?.unanswered && finish} />
      )}
      <Button large title={t('signIn.name.finish')} busy={form.busy} onPress={finish} />
    </Stack>
  );
}
