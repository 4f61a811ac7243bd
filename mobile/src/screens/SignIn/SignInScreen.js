import { MINUTE } from '@doorstep/core/city-time';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { Button, Screen, Stack, Text } from '../../components';
import { LANGUAGES, setLanguage } from '../../i18n';
import { useRequestCode } from '../../queries/sign-in';
import { serverNow } from '../../services/server-clock';
import { SampleAccounts } from '../Demo/SampleAccounts';
import { CodeStep } from './CodeStep';
import { NameStep } from './NameStep';
import { PhoneStep } from './PhoneStep';

const RESEND_AFTER_MS = MINUTE / 2;

/** A number, then the code sent to it, then a name if the number is new. */
export default function SignInScreen() {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const [flow, setFlow] = useState({ step: 'phone' });
  const moveTo = (step, facts) => setFlow((known) => ({ ...known, ...facts, step }));
  const isFirstStep = flow.step === 'phone';

  // The steps are one screen to the navigator, so Android's Back would leave the app.
  useEffect(() => {
    if (isFirstStep || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setFlow((known) => ({ ...known, step: 'phone' }));
      return true;
    });
    return () => listener.remove();
  }, [isFirstStep]);

  async function sendCode(phone) {
    await requestCode.mutateAsync({ phone });
    moveTo('code', { phone, resendAt: serverNow() + RESEND_AFTER_MS });
  }

  return (
    <Screen gradient center back={!isFirstStep && (() => moveTo('phone'))} actions={<LanguageSwitch />}>
      <Stack gap="xxl" style={styles.column}>
        <Stack gap="xs" align="center">
          <Image source={require('../../../assets/splash-icon.png')} alt="" accessibilityLabel="" style={styles.logo} />
          <Text variant="title" align="center" role="heading" aria-level={1}>
            {t(`signIn.${flow.step}.title`)}
          </Text>
          <Text color="muted" align="center">
            {t(`signIn.${flow.step}.note`)}
          </Text>
        </Stack>
        {flow.step === 'phone' ? <PhoneStep phone={flow.phone} onSend={sendCode} /> : null}
        {flow.step === 'phone' ? <SampleAccounts onChoose={sendCode} /> : null}
        {flow.step === 'code' ? (
          <CodeStep
            key={flow.resendAt}
            {...flow}
            onResend={() => sendCode(flow.phone)}
            onNewNumber={(code) => moveTo('name', { code })}
          />
        ) : null}
        {flow.step === 'name' ? (
          <NameStep
            {...flow}
            onResend={async (profile) => {
              moveTo('name', { profile });
              await sendCode(flow.phone);
            }}
          />
        ) : null}
      </Stack>
    </Screen>
  );
}

function LanguageSwitch() {
  const { i18n } = useTranslation();
  return LANGUAGES.filter(({ code }) => code !== i18n.language).map(({ code, name }) => (
    <Button key={code} small variant="ghost" icon="translate" title={name} onPress={() => setLanguage(code)} />
  ));
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', paddingBottom: 56 },
  logo: { width: 112, height: 112 },
});
