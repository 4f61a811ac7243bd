import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Ground, radius, space, useTheme } from '../../theme';
import { Row, Stack, useIsTablet } from '../basics/layout';
import { Titled } from '../basics/Titled';
import { IconButton } from '../controls/Button';
import { useIsShowing } from '../screen/Frame';
import { KeyboardAvoidingView, ShrinkingScrollView } from '../screen/keyboard';
import { DialogProvider } from './DialogProvider';
import { Overlay } from './Overlay';
import { useBrowserBack } from './useBrowserBack';
import { useConfirmDiscard, useOverlays } from './overlays';
import { useUnloadGuard } from './useUnloadGuard';

/** A panel at the foot of a phone, or centred on a tablet. With `dirty`, closing it asks first. */
export function Sheet({ visible = true, ...panel }) {
  // The browser's Back button can change tabs, which leaves this one's screen mounted.
  const showing = useIsShowing();
  if (!visible || !showing) return null;
  return (
    <Ground value="page">
      <Panel {...panel} />
    </Ground>
  );
}

function Panel({ title, note, footer, dirty, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tablet = useIsTablet();
  const confirmDiscard = useConfirmDiscard();
  // A phone hides a covered modal from screen readers by itself.
  const covered = useOverlays(({ question }) => Platform.OS === 'web' && question !== null);

  async function close() {
    if (!dirty || (await confirmDiscard())) onClose();
  }
  useBrowserBack(close);
  useUnloadGuard(dirty);

  return (
    <Overlay label={title} aria-hidden={covered} onClose={close}>
      <DialogProvider>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.scrim,
            tablet && styles.centred,
            { backgroundColor: colors.scrim, paddingTop: insets.top + space.xxl },
          ]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
          <View
            style={[
              styles.panel,
              tablet && styles.floating,
              { backgroundColor: colors.card, paddingBottom: insets.bottom },
            ]}
          >
            <Row style={styles.head}>
              <Titled heading flex title={title} note={note} />
              <IconButton icon="close" label={t('kit.close')} onPress={close} />
            </Row>
            <ShrinkingScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ShrinkingScrollView>
            {footer ? (
              <Stack gap="sm" style={[styles.foot, { borderTopColor: colors.border }]}>
                {footer}
              </Stack>
            ) : null}
          </View>
        </KeyboardAvoidingView>
      </DialogProvider>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  panel: { width: '100%', flexShrink: 1, borderTopLeftRadius: radius.xxl, borderTopRightRadius: radius.xxl },
  floating: { maxWidth: 560, marginBottom: space.xxl, borderRadius: radius.xxl },
  head: { padding: space.lg, paddingBottom: space.sm },
  body: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  foot: { padding: space.lg, paddingTop: space.md, borderTopWidth: 1 },
});
