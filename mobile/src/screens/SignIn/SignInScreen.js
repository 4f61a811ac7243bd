import { SampleAccounts } from '../Demo/SampleAccounts';
import { PhoneStep } from './PhoneStep';
import { StepFrame } from './StepFrame';
import { useSendCode } from './useSendCode';

export default function SignInScreen({ navigation }) {
  const sendCode = useSendCode();
  const start = async (phone) => navigation.navigate('SignInCode', await sendCode(phone));
  return (
    <StepFrame step="phone" back={false}>
      <PhoneStep onSend={start} />
      <SampleAccounts onChoose={start} />
    </StepFrame>
  );
}
