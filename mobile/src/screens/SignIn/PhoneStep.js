import { codeRequest } from '@doorstep/core/inputs/accounts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner, FormField, Row, Stack } from '../../components';
import { useForm } from '../../forms/useForm';
import { useSession } from '../../services/session';

const DIAL_CODE = '+91';

export function PhoneStep({ onSend }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const expired = useSession((session) => session.expired);
  const form = useForm(codeRequest, { defaultValues: { phone: '' } });
  const send = form.submit((values) => onSend(values.phone));

  return (
    <Stack gap="lg">
      {expired ? <Banner message={t('common.errors.signed_out')} /> : null}
      <FormField
        control={form.control}
        name="phone"
        label={t('signIn.phone.label')}
        hint={t('signIn.phone.hint')}
        prefix={DIAL_CODE}
        keypad="phone"
        enterKeyHint="send"
        onSubmitEditing={send}
      />
      <ErrorBanner error={form.failure} onRetry={form.failure?.unanswered && send} />
      <Button large title={t('signIn.phone.send')} busy={form.busy} onPress={send} />
      <Row justify="center">
        <Button small variant="ghost" title={t('signIn.privacy')} onPress={() => navigation.navigate('Privacy')} />
        <Button small variant="ghost" title={t('signIn.help')} onPress={() => navigation.navigate('Help')} />
      </Row>
    </Stack>
  );
}
