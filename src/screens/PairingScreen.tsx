import { useState, type ReactElement } from 'react';

import { InviteCard } from '../components/pairing/InviteCard';
import { JoinForm } from '../components/pairing/JoinForm';
import { PairingConfirmation } from '../components/pairing/PairingConfirmation';
import { PairingSuccess } from '../components/pairing/PairingSuccess';
import { Button, Notice, Screen, ScreenIntro } from '../components/ui';
import { normalizeCode } from '../domain/codes';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { usePairingOutcomeNotice } from '../hooks/usePairingOutcomeNotice';
import { useRequest } from '../hooks/useRequest';
import { useRequireSignIn } from '../hooks/useRequireSignIn';
import type { RootScreenProps } from '../navigation/types';
import { selectPairing } from '../store/pairing/selectors';
import { confirmPairing, createInvite, endPairing, joinPairing } from '../store/pairing/thunks';
import { selectProfile } from '../store/profile/selectors';

/** Unmounts, and drops its deferred request, if signing in restores an existing pairing. */
function InviteSection({ isSecondary }: { isSecondary: boolean }): ReactElement {
  const requireSignIn = useRequireSignIn('pairing');
  const outcomeNotice = usePairingOutcomeNotice();
  const { isPending, errorMessage, sendRequest } = useRequest();
  return (
    <>
      <ScreenIntro icon="heart" title="Walk with someone">
        Pair with one person you trust. You’ll see each other’s steps, and location stays off.
      </ScreenIntro>
      {outcomeNotice && <Notice {...outcomeNotice} />}
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <Button
        label="Create an invite"
        icon="person-add"
        variant={isSecondary ? 'tinted' : 'filled'}
        isLoading={isPending}
        onPress={() => requireSignIn(() => sendRequest(createInvite()))}
      />
    </>
  );
}

export function PairingScreen({ navigation, route }: RootScreenProps<'Pairing'>): ReactElement {
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn('pairing');
  const pairing = useAppSelector(selectPairing);
  const { displayName } = useAppSelector(selectProfile);
  const joinRequest = useRequest();
  const confirmRequest = useRequest();
  const [code, setCode] = useState<string | null>(null);
  const [appliedParams, setAppliedParams] = useState<typeof route.params>();

  // An invite link can arrive while this screen is open.
  if (route.params !== appliedParams) {
    setAppliedParams(route.params);
    if (route.params?.code) setCode(normalizeCode(String(route.params.code)));
  }

  async function submitCode(): Promise<void> {
    if (await joinRequest.sendRequest(joinPairing(code ?? ''))) setCode(null);
  }

  const partnerName = pairing?.partnerName ?? 'your partner';

  if (pairing?.status === 'confirming') {
    return (
      <PairingConfirmation
        displayName={displayName}
        partnerName={partnerName}
        isConfirmedBySelf={pairing.isConfirmedBySelf}
        isConfirmedByPartner={pairing.isConfirmedByPartner}
        isPending={confirmRequest.isPending}
        errorMessage={confirmRequest.errorMessage}
        onConfirm={() => {
          setCode(null);
          void confirmRequest.sendRequest(confirmPairing());
        }}
        onDecline={() => {
          confirmRequest.clearError();
          void dispatch(endPairing());
        }}
        onBack={navigation.goBack}
      />
    );
  }

  if (pairing?.status === 'active' && code === null) {
    return (
      <PairingSuccess
        displayName={displayName}
        partnerName={partnerName}
        onDone={navigation.goBack}
        onEnterCode={() => setCode('')}
      />
    );
  }

  return (
    <Screen title="Pairing" onBack={navigation.goBack}>
      {(!pairing || pairing.status === 'expired') && <InviteSection isSecondary={Boolean(code)} />}
      {pairing?.status === 'invited' &&
        pairing.inviteCode !== null &&
        pairing.expiresAt !== null && (
          <>
            <ScreenIntro title="Send this code">
              When your partner enters it in Alongside, you’ll both be asked to confirm.
            </ScreenIntro>
            <InviteCard inviteCode={pairing.inviteCode} expiresAt={pairing.expiresAt} />
          </>
        )}
      {pairing?.status === 'active' && (
        <ScreenIntro icon="heart" title="One partner at a time">
          You’re paired with {partnerName}. That pairing has to end before a new one can start.
        </ScreenIntro>
      )}
      <JoinForm
        title={pairing?.status === 'invited' ? 'Got their code instead?' : 'Have a code?'}
        code={code ?? ''}
        isPending={joinRequest.isPending}
        errorMessage={joinRequest.errorMessage}
        onChange={(nextCode) => {
          setCode(nextCode);
          joinRequest.clearError();
        }}
        onSubmit={() => requireSignIn(submitCode)}
      />
      {pairing?.status === 'invited' && (
        <Button label="Cancel invite" variant="plain" onPress={() => dispatch(endPairing())} />
      )}
      {pairing?.status === 'active' && (
        <Button
          label="Manage current pairing"
          variant="plain"
          onPress={() => navigation.navigate('SharingSettings')}
        />
      )}
    </Screen>
  );
}
