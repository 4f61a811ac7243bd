import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountCache } from './src/root/AccountCache';
import { ErrorBoundary } from './src/root/ErrorBoundary';
import { NativeRoot } from './src/root/NativeRoot';
import { DialogProvider } from './src/components';
import { restoreLanguage } from './src/i18n';
import { AppNavigator } from './src/navigation/AppNavigator';
import { watchNetwork } from './src/services/network';
import { restoreSession, useSession } from './src/services/session';
import { ThemeProvider, useAppFonts } from './src/theme';

SplashScreen.preventAutoHideAsync();
watchNetwork();

export default function App() {
  const fontsReady = useAppFonts();
  const [restored, setRestored] = useState(false);
  const accountId = useSession((session) => session.user?.id);
  const ready = fontsReady && restored;

  useEffect(() => {
    Promise.allSettled([restoreSession(), restoreLanguage()]).then(() => setRestored(true));
  }, []);
  useEffect(() => {
    if (ready) SplashScreen.hideAsync();
  }, [ready]);

  if (!ready) return null;
  return (
    <NativeRoot>
      <SafeAreaProvider>
        <ThemeProvider>
          <ErrorBoundary>
            {/* The key drops every screen, dialog and cached answer when the account changes. */}
            <AccountCache key={accountId} accountId={accountId}>
              <DialogProvider>
                <AppNavigator />
              </DialogProvider>
            </AccountCache>
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </NativeRoot>
  );
}
