import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { useSignInFlow } from '@/hooks/account/useSignInFlow';
import { CodeStep } from './CodeStep';
import { ContactStep } from './ContactStep';
import { DobStep } from './DobStep';
import { SignUpStep, useSignUpForm } from './SignUpStep';

export function SignInSteps({ onSignedIn }: { onSignedIn: () => void }): ReactNode {
  const flow = useSignInFlow(onSignedIn);
  // Held here, so that the typed details survive a return to the code step.
  const signUpForm = useSignUpForm(flow);
  return (
    <FlowScreen overline="Account" title={flow.step === 'profile' ? 'Sign up' : 'Sign in'}>
      {flow.step === 'contact' && <ContactStep flow={flow} />}
      {flow.step === 'code' && (
        <CodeStep
          contact={flow.contact}
          onSubmit={(code) => flow.submitCredentials({ code })}
          onResend={() => flow.sendCode(flow.contact)}
          onChangeContact={flow.changeContact}
        />
      )}
      {flow.step === 'profile' && <SignUpStep flow={flow} form={signUpForm} />}
      {flow.step === 'dob' && <DobStep flow={flow} />}
    </FlowScreen>
  );
}
