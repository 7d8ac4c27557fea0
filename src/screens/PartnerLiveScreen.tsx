import type { ReactElement } from 'react';
import { EncourageButton } from '../components/encouragements/EncourageButton';
import {
  describeLocationAge,
  describePartnerLocation,
} from '../components/location/describePartnerLocation';
import type { DisplayedLocationState } from '../components/location/displayedLocation';
import { FittedMap } from '../components/location/FittedMap';
import { LOCATION_BADGES } from '../components/location/LocationBadge';
import { MapButton } from '../components/location/MapButton';
import { MapLayout, useMapInsets } from '../components/location/MapLayout';
import { createPartnerOverlays } from '../components/location/mapOverlays';
import { MapPlaceholder } from '../components/location/MapPlaceholder';
import { PartnerLocationHeader } from '../components/location/PartnerLocationHeader';
import { EmptyState, Notice, RingIllustration, Screen, Text } from '../components/ui';
import { useAppSelector } from '../hooks/useAppStore';
import { useEncouragementSender } from '../hooks/useEncouragementSender';
import { usePartnerLocation } from '../hooks/usePartnerLocation';
import { usePartnerName } from '../hooks/usePartnerName';
import type { RootScreenProps } from '../navigation/types';
import { selectCurrentTime } from '../store/clock/slice';
import { selectIsOffline } from '../store/connection/selectors';
import { selectProfile } from '../store/profile/selectors';
import { useTheme } from '../theme';

interface PartnerLocationViewProps {
  name: string;
  onBack: () => void;
}

const PLACEHOLDER_CAPTIONS: Partial<Record<DisplayedLocationState, string>> = {
  unavailable: 'The map returns when it has one again.',
  unknown: 'If they’re sharing, the map appears once you’re connected.',
  arrived: 'No location was sent with it.',
};

const MIN_ILLUSTRATION_SIZE = 56;
const MAX_ILLUSTRATION_SIZE = 176;

function PartnerLocationView({ name, onBack }: PartnerLocationViewProps): ReactElement {
  const mapInsets = useMapInsets();
  const theme = useTheme();
  const encouragementSender = useEncouragementSender(name);
  const location = usePartnerLocation();
  const currentTime = useAppSelector(selectCurrentTime);
  const isViewerOffline = useAppSelector(selectIsOffline);
  const { units } = useAppSelector(selectProfile);
  const { icon, tone } = LOCATION_BADGES[location.state];
  // The ended tone's text color is legible only on its own tint.
  const illustrationTone = tone === 'ended' ? 'neutral' : tone;
  const { title, message } = describePartnerLocation(location, {
    name,
    units,
    currentTime,
    isViewerOffline,
  });

  return (
    <MapLayout
      topBar={<MapButton icon="chevron-back" label="Home" onPress={onBack} />}
      backdrop={
        location.point ? (
          <FittedMap
            label={`Map of ${name}’s ${location.point.level} location`}
            overlays={createPartnerOverlays(location, theme)}
            {...mapInsets}
          />
        ) : (
          <MapPlaceholder
            maxGraphicSize={MAX_ILLUSTRATION_SIZE}
            renderGraphic={(size) =>
              size >= MIN_ILLUSTRATION_SIZE && (
                <RingIllustration icon={icon} tone={illustrationTone} size={size} />
              )
            }
            title={message}
            caption={PLACEHOLDER_CAPTIONS[location.state] ?? 'A map appears here when they share.'}
          />
        )
      }
      footer={
        <>
          <EncourageButton {...encouragementSender} />
          <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
            In an emergency, call your local emergency number.
          </Text>
        </>
      }
    >
      <PartnerLocationHeader
        name={name}
        title={title}
        subtitle={describeLocationAge(location, currentTime)}
        state={location.state}
      />
      {isViewerOffline && location.state !== 'unknown' && (
        <Notice
          icon="cloud-offline-outline"
          message="You’re offline, so this may be out of date."
        />
      )}
      {location.point && <Notice icon={icon} tone={tone} message={message} />}
    </MapLayout>
  );
}

export function PartnerLiveScreen({ navigation }: RootScreenProps<'PartnerLive'>): ReactElement {
  const partnerName = usePartnerName();
  const openHome = (): void => navigation.popTo('Tabs', { screen: 'Home' });

  if (partnerName !== null) return <PartnerLocationView name={partnerName} onBack={openHome} />;
  return (
    <Screen onBack={openHome}>
      <EmptyState
        icon="people"
        tone="partner"
        title="You’re not paired"
        message="When you have a partner, the walks they choose to share appear here."
        action={{ label: 'Back to Home', onPress: openHome }}
      />
    </Screen>
  );
}
