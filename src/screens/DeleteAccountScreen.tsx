import { useState, type ReactElement } from 'react';
import { Button, ListRow, ListSection, Notice, Screen, TextField } from '../components/ui';
import { useServices } from '../contexts/ServicesContext';
import { useAppSelector } from '../hooks/useAppStore';
import { usePartnerName } from '../hooks/usePartnerName';
import { useRequest } from '../hooks/useRequest';
import type { RootScreenProps } from '../navigation/types';
import { deleteAccount } from '../store/account/deletion';
import { selectIsDeletionUnconfirmed } from '../store/account/selectors';
import { selectEntitlement } from '../store/entitlement/selectors';

const CONFIRMATION_WORD = 'DELETE';

function describeSubscription(partnerName: string | null): string {
  const billingWarning =
    'Deleting your account doesn’t cancel it. The store keeps billing until you cancel there.';
  return partnerName
    ? `${billingWarning} ${partnerName} will lose the Plus that you share.`
    : billingWarning;
}

export function DeleteAccountScreen({
  navigation,
}: RootScreenProps<'DeleteAccount'>): ReactElement {
  const { billing } = useServices();
  const partnerName = usePartnerName();
  const isSubscriber = useAppSelector(selectEntitlement)?.source === 'own';
  const isUnconfirmed = useAppSelector(selectIsDeletionUnconfirmed);
  const { isPending, errorMessage, sendRequest } = useRequest();
  const [confirmation, setConfirmation] = useState('');

  const footer = (
    <>
      {errorMessage && (
        <Notice
          tone="danger"
          title={isUnconfirmed ? 'We couldn’t confirm the deletion' : 'Nothing was deleted'}
          message={errorMessage}
        />
      )}
      <Button
        label="Delete my account"
        tone="danger"
        haptic="medium"
        isDisabled={confirmation.trim().toUpperCase() !== CONFIRMATION_WORD}
        isLoading={isPending}
        onPress={() => void sendRequest(deleteAccount())}
      />
    </>
  );

  return (
    <Screen title="Delete account" onBack={navigation.goBack} footer={footer}>
      {isSubscriber && (
        <Notice
          tone="warning"
          icon="card-outline"
          title="You have a Plus subscription"
          message={describeSubscription(partnerName)}
          action={{
            label: 'Manage subscription',
            onPress: () => void billing.showSubscriptionSettings(),
          }}
        />
      )}
      <ListSection
        title="This removes, for good"
        footnote={isSubscriber ? undefined : 'It doesn’t cancel a subscription in the store.'}
      >
        <ListRow
          icon="footsteps"
          tone="self"
          title="Your account and steps"
          description="Every day, goal and streak"
        />
        <ListRow
          icon="heart"
          tone="partner"
          title={partnerName ? `Your pairing with ${partnerName}` : 'Any pairing or invite'}
          description="Encouragements and shared location too"
        />
        <ListRow
          icon="map"
          tone="self"
          title="The routes on this phone"
          description="Export them first to keep a copy"
          onPress={() => navigation.navigate('YourData')}
        />
      </ListSection>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Screen>
  );
}
