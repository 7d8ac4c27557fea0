import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { MapLayout, useMapInsets } from '../components/location/MapLayout';
import { RouteMap } from '../components/routes/RouteMap';
import {
  describeLocationVisibility,
  isLocationUpgradePending,
} from '../components/sharing/describeSharing';
import { LiveRouteSwitch } from '../components/sharing/LiveRouteSwitch';
import { NoticeList } from '../components/sharing/NoticeList';
import { LEVEL_APPEARANCES } from '../components/sharing/sharingLevels';
import { LevelSheet } from '../components/stride/LevelSheet';
import { LocationPermissionSheet } from '../components/stride/LocationPermissionSheet';
import { StrideControls } from '../components/stride/StrideControls';
import { RingTime, StrideRing } from '../components/stride/StrideRing';
import { StrideStats } from '../components/stride/StrideStats';
import { StrideTopBar } from '../components/stride/StrideTopBar';
import { Button, Divider, StatValue, SwitchRow, type Stat } from '../components/ui';
import type { SharingLevel } from '../domain/sharing';
import type { Stride } from '../domain/stride';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useConsentChange } from '../hooks/useConsentChange';
import { useElapsedTime } from '../hooks/useElapsedTime';
import { useLastPresentValue } from '../hooks/useLastPresentValue';
import { useLocationNotices } from '../hooks/useLocationNotices';
import { useMapSwitch } from '../hooks/useMapSwitch';
import { usePartnerName } from '../hooks/usePartnerName';
import { useStrideLevelOptions } from '../hooks/useStrideLevelOptions';
import { useStrideTips } from '../hooks/useStrideTips';
import type { RootScreenProps } from '../navigation/types';
import {
  selectConsent,
  selectPreferredLevel,
  selectSharingStatus,
} from '../store/consent/selectors';
import { resumeSharing, revokeLocation, setLiveRoute } from '../store/consent/thunks';
import { selectCurrentFix } from '../store/location/selectors';
import { selectProfile } from '../store/profile/selectors';
import { selectAreStepsUnavailable, selectToday } from '../store/steps/selectors';
import {
  selectActiveStride,
  selectFinishedStride,
  selectIsRecordingRoute,
  selectStridePoints,
} from '../store/stride/selectors';
import { finishStride, pauseStride, resumeStride } from '../store/stride/thunks';

type StrideScreenProps = RootScreenProps<'Stride'>;

interface ActiveStrideProps extends Pick<StrideScreenProps, 'navigation'> {
  stride: Stride;
}

interface UnsharedStrideOptionsProps {
  canOfferSharing: boolean;
  onShare: (level: SharingLevel) => void;
}

/** The only component that re-renders when the timer ticks. */
function ElapsedTime({ children }: { children: (elapsedTime: string) => ReactNode }): ReactNode {
  return children(useElapsedTime() ?? '');
}

function createTimeStat(isPaused: boolean): Stat {
  return {
    label: isPaused ? 'paused' : 'time',
    value: (
      <ElapsedTime>
        {(elapsedTime) => (
          <StatValue size="large" tone={isPaused ? 'paused' : undefined}>
            {elapsedTime}
          </StatValue>
        )}
      </ElapsedTime>
    ),
  };
}

/** The options of a stride that is not shared: the private map, and the preferred level in one tap. */
function UnsharedStrideOptions({
  canOfferSharing,
  onShare,
}: UnsharedStrideOptionsProps): ReactElement {
  const mapSwitch = useMapSwitch();
  const preferredLevel = useAppSelector(selectPreferredLevel);

  return (
    <>
      <SwitchRow
        title="Show my map"
        description={
          mapSwitch.isPermissionDenied
            ? 'Location is off, so this walk counts steps only'
            : 'Your route stays on this phone'
        }
        value={mapSwitch.isEnabled}
        onValueChange={mapSwitch.setEnabled}
      />
      {canOfferSharing && preferredLevel !== 'off' && (
        <Button
          {...LEVEL_APPEARANCES[preferredLevel]}
          label={`Share ${preferredLevel} location`}
          variant="tinted"
          size="small"
          haptic="selection"
          onPress={() => onShare(preferredLevel)}
        />
      )}
      <LocationPermissionSheet {...mapSwitch.permissionSheetProps} />
    </>
  );
}

function ActiveStride({ stride, navigation }: ActiveStrideProps): ReactElement {
  const dispatch = useAppDispatch();
  const changeConsent = useConsentChange();
  const mapInsets = useMapInsets();
  const partnerName = usePartnerName();
  const notices = useLocationNotices();
  const tips = useStrideTips();
  const { optionsProps, permissionNotice } = useStrideLevelOptions();
  const status = useAppSelector(selectSharingStatus);
  const consent = useAppSelector(selectConsent);
  const isRecordingRoute = useAppSelector(selectIsRecordingRoute);
  const points = useAppSelector(selectStridePoints);
  const currentFix = useAppSelector(selectCurrentFix);
  const areStepsUnavailable = useAppSelector(selectAreStepsUnavailable);
  const today = useAppSelector(selectToday);
  const { units } = useAppSelector(selectProfile);
  const [isLevelSheetVisible, setIsLevelSheetVisible] = useState(false);

  const isPaused = stride.state === 'paused';
  const isShared = partnerName !== null && consent.strideLevel !== 'off';
  const hasMap = isRecordingRoute && (currentFix !== null || points.length > 0);
  const visibilityText = describeLocationVisibility(partnerName, status);
  const openLevelSheet = (): void => setIsLevelSheetVisible(true);

  return (
    <MapLayout
      topBar={
        <StrideTopBar
          status={status}
          onMinimize={() => navigation.popTo('Tabs')}
          onChooseLevel={openLevelSheet}
          onResumeSharing={() => changeConsent(resumeSharing())}
          onRevoke={() => dispatch(revokeLocation())}
        />
      }
      backdrop={
        hasMap ? (
          <RouteMap points={points} currentFix={currentFix} {...mapInsets} />
        ) : (
          <StrideRing
            goalProgress={today.steps === null ? null : today.steps / today.goal}
            isPaused={isPaused}
            caption={isRecordingRoute && !isPaused ? 'Finding your location…' : visibilityText}
            renderTime={(ringSize) => (
              <ElapsedTime>
                {(elapsedTime) => <RingTime ringSize={ringSize} elapsedTime={elapsedTime} />}
              </ElapsedTime>
            )}
          />
        )
      }
      footer={
        <StrideControls
          isPaused={isPaused}
          recipientName={isShared ? partnerName : null}
          onPause={() => dispatch(pauseStride())}
          onResume={() => changeConsent(resumeStride())}
          onFinish={(outcome) => dispatch(finishStride(outcome))}
        />
      }
    >
      <NoticeList notices={[...notices, ...tips]} />
      <StrideStats
        size="large"
        timeStat={hasMap ? createTimeStat(isPaused) : undefined}
        totals={stride}
        areStepsUnavailable={areStepsUnavailable}
        units={units}
      />
      <Divider />
      {isShared ? (
        <LiveRouteSwitch
          partnerName={partnerName}
          status={status}
          onValueChange={(liveRoute) => changeConsent(setLiveRoute(liveRoute))}
        />
      ) : (
        <UnsharedStrideOptions
          canOfferSharing={partnerName !== null && !isLocationUpgradePending(status)}
          // The sheet explains a missing permission before the system asks for it.
          onShare={permissionNotice ? openLevelSheet : optionsProps.onSelect}
        />
      )}
      <LevelSheet
        isVisible={isLevelSheetVisible}
        partnerName={partnerName}
        optionsProps={optionsProps}
        permissionNotice={permissionNotice}
        onInvite={() => navigation.navigate('Pairing')}
        onClose={() => setIsLevelSheetVisible(false)}
      />
    </MapLayout>
  );
}

export function StrideScreen({ navigation }: StrideScreenProps): ReactElement | null {
  const activeStride = useAppSelector(selectActiveStride);
  const stride = useLastPresentValue(activeStride);
  const outcome = useAppSelector(selectFinishedStride)?.state;
  const isFocused = useIsFocused();
  const isFinished = activeStride === null;

  // Navigation follows the store, because the watch or a sign-out can also finish the stride.
  useEffect(() => {
    if (!isFinished || !isFocused) return;
    if (outcome === 'arrived' || outcome === 'ended') navigation.replace('StrideSummary');
    else navigation.popTo('Tabs', { screen: 'Home' });
  }, [isFinished, isFocused, outcome, navigation]);

  return stride && <ActiveStride stride={stride} navigation={navigation} />;
}
