import { useEffect, useState, type ReactElement } from 'react';

import { ignoreApiError } from '../api/ApiError';
import { AddressForm } from '../components/signIn/AddressForm';
import { CodeForm } from '../components/signIn/CodeForm';
import { LinkConfirmation } from '../components/signIn/LinkConfirmation';
import type { SignInTarget } from '../components/signIn/signInMethods';
import { showToast } from '../components/ui';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useBackOverride } from '../hooks/useBackOverride';
import { useGoBack } from '../hooks/useGoBack';
import { useRequest } from '../hooks/useRequest';
import type { RootScreenProps } from '../navigation/types';
import { selectIsOffline } from '../store/connection/selectors';
import { selectProfile } from '../store/profile/selectors';
import { selectIsSignedIn } from '../store/session/selectors';
import { fetchSignInMethods, requestSignInCode, verifySignIn } from '../store/session/thunks';

const INTRODUCTIONS = {
  pairing: {
    title: 'Sign in to pair',
    explanation: 'An account connects your phone with your partner’s. New here? This creates one.',
  },
  subscription: {
    title: 'Sign in for Plus',
    explanation: 'An account lets Plus cover your partner too. New here? This creates one.',
  },
  default: {
    title: 'Sign in',
    explanation: 'Get back your history and your partner. New here? This creates your account.',
  },
};

function useIsPhoneOffered(): boolean {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [isPhoneOffered, setIsPhoneOffered] = useState(false);

  // `isOffline` is a dependency so that a failed request is repeated on reconnection.
  useEffect(() => {
    dispatch(fetchSignInMethods()).then(({ phone }) => setIsPhoneOffered(phone), ignoreApiError);
  }, [dispatch, isOffline]);
  return isPhoneOffered;
}

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>): ReactElement {
  const { reason, token } = route.params ?? {};
  const goBack = useGoBack();
  const isPhoneOffered = useIsPhoneOffered();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const hasDisplayName = useAppSelector((state) => selectProfile(state).displayName !== null);
  const { sendRequest, clearError, ...requestStatus } = useRequest();
  const [target, setTarget] = useState<SignInTarget>({ method: 'email', address: '' });
  const [isCodeSent, setIsCodeSent] = useState(false);
  const isComplete = isSignedIn && !requestStatus.isPending;

  function editAddress(): void {
    clearError();
    setIsCodeSent(false);
  }

  useBackOverride(isCodeSent && !token && !isSignedIn, editAddress);

  useEffect(() => {
    if (!isComplete) return;
    if (hasDisplayName) goBack();
    else navigation.replace('DisplayName');
  }, [goBack, hasDisplayName, isComplete, navigation]);

  // A link that this screen did not request needs a tap: it could be for somebody else's account.
  useEffect(() => {
    if (token && isCodeSent) void sendRequest(verifySignIn({ method: 'link', token }));
  }, [isCodeSent, sendRequest, token]);

  function sendCode({ method, address }: SignInTarget): Promise<boolean> {
    return sendRequest(
      requestSignInCode(method === 'email' ? { email: address } : { phoneNumber: address }),
    );
  }

  function verifyCode(code: string): void {
    const { method, address } = target;
    void sendRequest(
      verifySignIn(
        method === 'email'
          ? { method, email: address, code }
          : { method, phoneNumber: address, code },
      ),
    );
  }

  if (token) {
    return (
      <LinkConfirmation
        {...requestStatus}
        onConfirm={() => sendRequest(verifySignIn({ method: 'link', token }))}
        onCancel={() => {
          clearError();
          navigation.setParams({ token: undefined });
        }}
      />
    );
  }

  if (isCodeSent) {
    return (
      <CodeForm
        {...requestStatus}
        target={target}
        onEdit={clearError}
        onSubmit={verifyCode}
        onResend={async () => {
          if (await sendCode(target)) showToast('A new code is on its way.', 'success');
        }}
        onBack={editAddress}
      />
    );
  }

  return (
    <AddressForm
      {...requestStatus}
      {...INTRODUCTIONS[reason ?? 'default']}
      initialTarget={target}
      isPhoneOffered={isPhoneOffered}
      onEdit={clearError}
      onSubmit={async (nextTarget) => {
        if (!(await sendCode(nextTarget))) return;
        setTarget(nextTarget);
        setIsCodeSent(true);
      }}
      onBack={goBack}
    />
  );
}
