import { useState } from 'react';
import { linkContact, requestCode, verifyCode, type SignUpProfile } from '@/services/api/generated';
import { getErrorMessage, hasErrorCode } from '@/services/errors';
import { showToast } from '@/store/toastStore';
import { useDevice } from '../useDevice';
import { startSession } from './sessionLifecycle';

type SignInStep = 'contact' | 'code' | 'profile' | 'dob';

interface Credentials {
  contact: string;
  code: string;
  profile?: SignUpProfile;
  dob?: string;
}

export interface SignInFlow {
  step: SignInStep;
  contact: string;
  /** A verified new contact that is added to the account once the user has signed in to it. */
  contactToLink: string | undefined;
  sendCode: (contact: string) => Promise<void>;
  /** Adds to what was entered so far and tries to sign in. Rejects with the server's error. */
  submitCredentials: (changes: Partial<Credentials>) => Promise<void>;
  changeContact: () => void;
  startLinking: () => void;
}

export function useSignInFlow(onSignedIn: () => void): SignInFlow {
  const adapters = useDevice();
  const [step, setStep] = useState<SignInStep>('contact');
  const [credentials, setCredentials] = useState<Credentials>({ contact: '', code: '' });
  const [pendingLink, setPendingLink] = useState<{ contact: string; code: string }>();

  async function sendCode(contact: string): Promise<void> {
    await requestCode({ body: { contact } });
    if (contact !== credentials.contact) {
      setCredentials({ contact, code: '' });
    }
    setStep('code');
  }

  function findNextStep(error: unknown): SignInStep | undefined {
    if (hasErrorCode(error, 'profile_required')) {
      return 'profile';
    }
    if (hasErrorCode(error, 'dob_required')) {
      return 'dob';
    }
    return hasErrorCode(error, 'code_expired') && step !== 'code' ? 'code' : undefined;
  }

  async function submitCredentials(changes: Partial<Credentials>): Promise<void> {
    const body = { ...credentials, ...changes };
    setCredentials({ contact: body.contact, code: body.code });
    try {
      const { data: session } = await verifyCode({ body });
      await startSession(adapters, session);
    } catch (error) {
      const nextStep = findNextStep(error);
      if (!nextStep) {
        throw error;
      }
      if (nextStep === 'code') {
        await sendCode(body.contact);
        showToast('That code expired, so we have sent a new one');
      }
      setStep(nextStep);
      return;
    }

    if (pendingLink) {
      await linkContact({ body: pendingLink }).then(
        () => showToast(`${pendingLink.contact} now signs in to this account`),
        (error: unknown) =>
          showToast(`${pendingLink.contact} was not linked. ${getErrorMessage(error)}`),
      );
    }
    onSignedIn();
  }

  function startLinking(): void {
    setPendingLink(credentials);
    setCredentials({ contact: '', code: '' });
    setStep('contact');
  }

  return {
    step,
    contact: credentials.contact,
    contactToLink: pendingLink?.contact,
    sendCode,
    submitCredentials,
    changeContact: () => setStep('contact'),
    startLinking,
  };
}
