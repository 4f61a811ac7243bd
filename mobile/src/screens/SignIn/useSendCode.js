import { MINUTE } from '@doorstep/core/city-time';
import { useRequestCode } from '../../queries/sign-in';
import { serverNow } from '../../services/server-clock';

const RESEND_AFTER_MS = MINUTE / 2;

/** `sendCode(phone)` resolves to what the code's step needs: `{ phone, resendAt }`. */
export function useSendCode() {
  const requestCode = useRequestCode();
  return async (phone) => {
    await requestCode.mutateAsync({ phone });
    return { phone, resendAt: serverNow() + RESEND_AFTER_MS };
  };
}
