import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from './overlays';

/** `openLink(url)` hands a link to the dialler, mail or maps app, and says so on a device that has none. */
export function useOpenLink() {
  const { t } = useTranslation();
  const toast = useToast();
  return (url) => Linking.openURL(url).catch(() => toast(t('kit.noAppForLink'), { tone: 'danger' }));
}
