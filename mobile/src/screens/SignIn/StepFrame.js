import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Screen, Stack, Text } from '../../components';
import { LANGUAGES, setLanguage } from '../../i18n';

/** The mark and the words above a `step` of signing in: `phone`, `code` or `name`. */
export function StepFrame({ step, back, children }) {
  const { t } = useTranslation();
  return (
    <Screen gradient center back={back} actions={<LanguageSwitch />}>
      <Stack gap="xxl" style={styles.column}>
        <Stack gap="xs" align="center">
          <Image source={require('../../../assets/splash-icon.png')} alt="" accessibilityLabel="" style={styles.logo} />
          <Text variant="title" align="center" role="heading" aria-level={1}>
            {t(`signIn.${step}.title`)}
          </Text>
          <Text color="muted" align="center">
            {t(`signIn.${step}.note`)}
          </Text>
        </Stack>
        {children}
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
