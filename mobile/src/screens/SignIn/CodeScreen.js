import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { NameStep } from './NameStep';
import { StepFrame } from './StepFrame';
import { useSendCode } from './useSendCode';

/** The code that was sent, then a name if the number is new. */
export default function CodeScreen({ route }) {
  const sendCode = useSendCode();
  const [flow, setFlow] = useState({ ...route.params, step: 'code' });
  const moveTo = (step, facts) => setFlow((known) => ({ ...known, ...facts, step }));
  const resend = async (profile = flow.profile) => moveTo('code', { ...(await sendCode(flow.phone)), profile });

  return (
    <StepFrame step={flow.step}>
      {flow.step === 'code' ? (
        <CodeStep key={flow.resendAt} {...flow} onResend={resend} onNewNumber={(code) => moveTo('name', { code })} />
      ) : (
        <NameStep {...flow} onResend={resend} />
      )}
    </StepFrame>
  );
}
