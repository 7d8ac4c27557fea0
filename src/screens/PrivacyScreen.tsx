import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button, ListRow, ListSection, SafetyDisclaimer, Screen } from '../components/ui';
import { useServices } from '../contexts/ServicesContext';
import { useGoBack } from '../hooks/useGoBack';

export function PrivacyScreen(): ReactElement {
  const { config } = useServices();
  const goBack = useGoBack();

  return (
    <Screen title="What we keep" onBack={goBack}>
      <ListSection title="On this phone">
        <ListRow
          icon="footsteps"
          tone="self"
          title="Your daily steps"
          description="We read your step count and nothing else from your health data. Without an account it never leaves this phone."
        />
        <ListRow
          icon="map"
          tone="self"
          title="Your routes"
          description="Saved walks stay here. They aren’t uploaded or backed up."
        />
      </ListSection>
      <ListSection
        title="On our server, once you sign in"
        footnote="Deleting your account removes all of this."
      >
        <ListRow
          icon="person"
          tone="partner"
          title="Your account"
          description="Your name, email or phone number, settings, Plus status and an address for notifications."
        />
        <ListRow
          icon="heart"
          tone="partner"
          title="Steps and encouragements"
          description="Daily totals, goals and streaks, so a new phone gets them back. Encouragements go when the pairing ends."
        />
        <ListRow
          icon="location"
          tone="partner"
          title="One location, only while you share"
          description="Each update replaces the last. It’s encrypted, and deleted when you stop or after 2 hours without an update."
        />
      </ListSection>
      <ListSection title="Never">
        <ListRow
          icon="time"
          title="A history of where you’ve been"
          description="A live route is passed to your partner and forgotten when the walk ends."
        />
        <ListRow
          icon="eye-off"
          title="Ads or tracking"
          description="Your data isn’t sold. Crash reports leave out locations and contact details."
        />
      </ListSection>
      <Button
        label="Read the privacy policy"
        variant="plain"
        onPress={() => void Linking.openURL(config.privacyUrl)}
      />
      <SafetyDisclaimer />
    </Screen>
  );
}
