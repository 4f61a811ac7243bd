import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, size, space, useTheme } from '../../theme';
import { Icon, IconTile } from '../basics/Icon';
import { Row, Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { Overlay } from './Overlay';
import { answerQuestion, useOverlays } from './overlays';

const TOAST_ICONS = { success: 'check-circle', danger: 'alert-circle', warning: 'alert' };

/** Every sheet has one too, and the topmost draws, since nothing outside an open modal can cover it. */
export function DialogProvider({ children }) {
  const id = useId();
  const { hosts, question, toast } = useOverlays();
  useEffect(() => {
    useOverlays.setState((state) => ({ hosts: [...state.hosts, id] }));
    return () => useOverlays.setState((state) => ({ hosts: state.hosts.filter((host) => host !== id) }));
  }, [id]);
  const topmost = hosts.at(-1) === id;
  return (
    <>
      {children}
      {topmost && question ? <Question {...question} /> : null}
      {topmost && toast ? <Toast {...toast} /> : null}
    </>
  );
}

/** An answer often closes the sheet beneath too, and iOS, told to close two modals at once, leaves one stuck. */
const QuestionLayer = Platform.OS === 'ios' ? InPlace : Overlay;

function InPlace({ onClose, children }) {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

function Question({ title, message, icon, confirmLabel, cancelLabel, danger }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <QuestionLayer label={title} animationType="none" onClose={() => answerQuestion(false)}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <ScrollView style={[styles.dialog, { backgroundColor: colors.card }]}>
          <Stack gap="lg" pad="xxl">
            {icon ? <IconTile icon={icon} tone={danger ? 'danger' : 'brand'} size={56} round /> : null}
            <Stack gap="sm">
              <Text variant="heading" role="heading" aria-level={2}>
                {title}
              </Text>
              {message ? <Text color="muted">{message}</Text> : null}
            </Stack>
            <Stack gap="sm">
              <Button
                variant={danger ? 'destructive' : 'primary'}
                title={confirmLabel ?? t('kit.confirm')}
                onPress={() => answerQuestion(true)}
              />
              <Button
                variant="secondary"
                title={cancelLabel ?? t('kit.cancel')}
                onPress={() => answerQuestion(false)}
              />
            </Stack>
          </Stack>
        </ScrollView>
      </View>
    </QuestionLayer>
  );
}

/** Over the header, where it hides no figure or button of the page, and the keyboard can't hide it. */
function Toast({ message, tone }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  // VoiceOver has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View style={[styles.toastLane, { top: top + space.md }]}>
      <Row role="status" aria-live="polite" style={[styles.toast, { backgroundColor: colors.inverse }]}>
        <Icon name={TOAST_ICONS[tone] ?? 'information'} size={20} color="onInverse" />
        <Text color="onInverse">{message}</Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: { flexGrow: 0, width: '100%', maxWidth: 420, borderRadius: radius.xxl, ...shadow.floating },
  toastLane: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'none' },
  // As wide as the header, so that no half of a title shows beside it.
  toast: {
    width: '100%',
    maxWidth: size.column - 2 * space.lg,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    ...shadow.floating,
  },
});
