import { useLayoutEffect, useRef, useState } from 'react';
import { Modal, Platform } from 'react-native';

const FADE_OUT_MS = 450;

let clearAt = 0;

/** iOS refuses to show a modal while another is still fading out, as when one sheet gives way to the next. */
function useTurn() {
  const [isDue, setDue] = useState(Platform.OS !== 'ios');
  const wasShown = useRef(false);
  useLayoutEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    const begin = () => setDue(true);
    const wait = Math.min(FADE_OUT_MS, clearAt - Date.now());
    const timer = wait > 0 ? setTimeout(begin, wait) : begin();
    return () => {
      clearTimeout(timer);
      if (wasShown.current) clearAt = Date.now() + FADE_OUT_MS;
    };
  }, []);
  return { visible: isDue, onShow: () => (wasShown.current = true) };
}

/** Covers the whole window, system bars included, for as long as it is mounted. Back and Escape call `onClose`. */
export function Overlay({ label, onClose, ...modal }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      // Left out, iOS turns to portrait for a modal.
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
      {...useTurn()}
      {...modal}
    />
  );
}
