import { useState, type ReactElement } from 'react';

import { InviteCard } from '../components/pairing/InviteCard';
import { JoinForm } from '../components/pairing/JoinForm';
import { PairingConfirmation } from '../components/pairing/PairingConfirmation';
import { PairingSuccess } from '../components/pairing/PairingSuccess';
import { Button, Notice, Screen, ScreenIntro } from '../components/ui';
import { normalizeCode } from '../domain/codes';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useNotificationOffer } from '../hooks/useNotificationOffer';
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
      <ScreenIntro
        icon="heart"
        iconSize={outcomeNotice ? 'regular' : 'large'}
        title="Walk with someone"
      >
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
  const notificationOffer = useNotificationOffer('Know the moment they join.');
  const [wasPairedOnOpen] = useState(pairing?.status === 'active');
  const joinRequest = useRequest();
  const confirmRequest = useRequest();
  // Null until the user starts to enter a code or opens an invite link.
  const [code, setCode] = useState<string | null>(null);
  const [appliedParams, setAppliedParams] = useState<typeof route.params>();

  // An invite link can arrive while this screen is open.
  if (route.params !== appliedParams) {
    setAppliedParams(route.params);
    if (route.params?.code) setCode(normalizeCode(String(route.params.code)));
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    joinRequest.clearError();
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
        onEnterCode={wasPairedOnOpen ? () => changeCode('') : undefined}
      />
    );
  }

  const joinForm = (
    <JoinForm
      title={pairing?.status === 'invited' ? 'Got their code instead?' : 'Join with a code'}
      code={code ?? ''}
      isPending={joinRequest.isPending}
      errorMessage={joinRequest.errorMessage}
      onChange={changeCode}
      onSubmit={() => requireSignIn(submitCode)}
    />
  );

  if (pairing?.status === 'active') {
    return (
      <Screen title="Pairing" onBack={navigation.goBack}>
        <ScreenIntro icon="heart" iconSize="large" title="One partner at a time">
          You’re paired with {partnerName}. That pairing has to end before a new one can start.
        </ScreenIntro>
        {joinForm}
        <Button
          label="Manage current pairing"
          variant="plain"
          onPress={() => navigation.navigate('SharingSettings')}
        />
      </Screen>
    );
  }

  if (pairing?.status === 'invited' && pairing.inviteCode !== null && pairing.expiresAt !== null) {
    return (
      <Screen title="Pairing" onBack={navigation.goBack}>
        <ScreenIntro title="Send this code">
          When your partner enters it in Alongside, you’ll both be asked to confirm.
        </ScreenIntro>
        <InviteCard inviteCode={pairing.inviteCode} expiresAt={pairing.expiresAt} />
        {notificationOffer && <Notice {...notificationOffer} />}
        {joinForm}
        <Button label="Cancel invite" variant="plain" onPress={() => dispatch(endPairing())} />
      </Screen>
    );
  }

  return (
    <Screen title="Pairing" onBack={navigation.goBack}>
      {route.params?.code && code !== null ? (
        <ScreenIntro icon="heart" iconSize="large" title="You’re invited">
          Join to see who sent this code. Then you each confirm.
        </ScreenIntro>
      ) : (
        <InviteSection isSecondary={Boolean(code)} />
      )}
      {joinForm}
    </Screen>
  );
}
