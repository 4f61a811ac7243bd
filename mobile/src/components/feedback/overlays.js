import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

const TOAST_MS = 4000;

/** `hosts` are the places that can draw a question or a toast, the topmost last. */
export const useOverlays = create(() => ({ hosts: [], question: null, toast: null }));

export function answerQuestion(answer) {
  useOverlays.getState().question?.resolve(answer);
  useOverlays.setState({ question: null });
}

function confirm(question) {
  answerQuestion(false);
  return new Promise((resolve) => useOverlays.setState({ question: { ...question, resolve } }));
}

let toastTimer;

function toast(message, { tone = 'success' } = {}) {
  clearTimeout(toastTimer);
  useOverlays.setState({ toast: { message, tone } });
  toastTimer = setTimeout(() => useOverlays.setState({ toast: null }), TOAST_MS);
}

/** `await confirm({ title, message, confirmLabel, cancelLabel, danger, icon })` gives true or false. */
export const useConfirm = () => confirm;

/** `await confirmDiscard()` asks before something typed is thrown away. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  return () => confirm({ ...t('kit.discard', { returnObjects: true }), danger: true });
}

/** `toast(message, { tone })` */
export const useToast = () => toast;
