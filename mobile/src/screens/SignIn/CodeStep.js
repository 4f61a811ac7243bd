import { SECOND } from '@doorstep/core/city-time';
import { formatPhone } from '@doorstep/core/phones';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput } from 'react-native-otp-entry';
import { Button, ErrorBanner, Labelled, Stack, Text } from '../../components';
import { useVerifyCode } from '../../queries/sign-in';
import { useServerNow } from '../../services/server-clock';
import { fonts, radius, useTheme } from '../../theme';
import { SentCode } from '../Demo/SentCode';

export function CodeStep({ phone, resendAt, profile, onResend, onNewNumber }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const boxes = useRef(null);
  const verify = useVerifyCode();
  const failure = verify.error;
  const refusal = failure && !failure.unanswered ? failure.message : undefined;

  function check(code) {
    verify.mutate(
      { phone, code, ...profile },
      {
        onError(error) {
          if (['name', 'referralCode'].includes(error.field) || error.code === 'name_required') onNewNumber(code);
          else if (!error.unanswered) boxes.current?.clear();
        },
      },
    );
  }

  return (
    <Stack gap="lg">
      <Labelled label={t('signIn.code.sentTo', { phone: formatPhone(phone) })} error={refusal}>
        <OtpInput
          ref={boxes}
          type="numeric"
          hideStick
          focusColor={colors.brand}
          onTextChange={() => failure && verify.reset()}
          onFilled={check}
          textInputProps={{ 'aria-label': t('signIn.code.label'), 'aria-invalid': Boolean(refusal) }}
          theme={{
            containerStyle: { gap: 8 },
            pinCodeContainerStyle: {
              flex: 1,
              borderWidth: 2,
              borderRadius: radius.md,
              borderColor: refusal ? tones.danger.line : colors.border,
              backgroundColor: colors.card,
            },
            pinCodeTextStyle: { ...fonts.heavy, color: colors.text, fontSize: 24 },
          }}
        />
      </Labelled>
      <SentCode phone={phone} sentAt={resendAt} onUse={check} />
      <ErrorBanner error={failure?.unanswered && failure} onRetry={() => check(verify.variables.code)} />
      {verify.isPending ? (
        <Button large busy title={t('signIn.code.checking')} />
      ) : (
        <Resend at={resendAt} onResend={onResend} />
      )}
    </Stack>
  );
}

function Resend({ at, onResend }) {
  const { t } = useTranslation();
  const resend = useMutation({ mutationFn: () => onResend() });
  const seconds = Math.ceil((at - useServerNow()) / SECOND);
  if (seconds > 0) {
    return (
      <Text color="muted" align="center">
        {t('signIn.code.resendIn', { seconds })}
      </Text>
    );
  }
  return (
    <>
      <ErrorBanner error={resend.error} />
      <Button
        variant="secondary"
        title={t('signIn.code.resend')}
        busy={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </>
  );
}
