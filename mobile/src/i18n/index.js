import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { declareLanguage, storagePrefix } from '../services/host';
import { localeFiles } from './locale-files';

/** Each language under its own name, which is never translated. */
export const LANGUAGES = [
  { code: 'en', name: 'English' },
  { code: 'hi', name: 'हिन्दी' },
];

const STORAGE_KEY = `${storagePrefix}language`;

const resources = {};
for (const path of localeFiles.keys()) {
  const [, language, area] = path.match(/(\w+)\/([\w-]+)\.json$/);
  resources[language] = { ...resources[language], [area]: localeFiles(path) };
}

export const i18n = createInstance();
i18n.on('languageChanged', declareLanguage);

i18n.use(initReactI18next).init({
  resources,
  lng: getLocales().find(({ languageCode }) => languageCode in resources)?.languageCode ?? 'en',
  fallbackLng: 'en',
  // Each file is a namespace, so `home.title` is `title` in home.json.
  ns: Object.keys(resources.en),
  defaultNS: 'common',
  nsSeparator: '.',
  initAsync: false,
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});

export async function setLanguage(code) {
  await i18n.changeLanguage(code);
  await AsyncStorage.setItem(STORAGE_KEY, code);
}

export async function restoreLanguage() {
  const code = await AsyncStorage.getItem(STORAGE_KEY);
  if (code) await i18n.changeLanguage(code);
}
