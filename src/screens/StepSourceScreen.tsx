import { useEffect, useState, type ReactElement } from 'react';

import { STEP_SOURCE_NAMES } from '../components/account/stepSources';
import { StepsUnavailableNotice } from '../components/account/StepsUnavailableNotice';
import { Button, OptionGroup, OptionRow, Screen, ScreenIntro, Text } from '../components/ui';
import { useServices } from '../contexts/ServicesContext';
import type { CountSource } from '../domain/days';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import type { RootScreenProps } from '../navigation/types';
import type { StepPermission } from '../services/steps/StepSource';
import { selectIsForeground } from '../store/connection/selectors';
import { selectIsOnboarded, selectProfile } from '../store/profile/selectors';
import { chooseStepSource, openStepSettings } from '../store/profile/thunks';

const SOURCE_OPTIONS = [
  { source: 'health', icon: 'fitness-outline', description: 'Includes your watch' },
  { source: 'pedometer', icon: 'phone-portrait-outline', description: 'Counts while you carry it' },
] as const;

interface Refusal {
  source: CountSource;
  permission: StepPermission;
}

export function StepSourceScreen({ navigation }: RootScreenProps<'StepSource'>): ReactElement {
  const dispatch = useAppDispatch();
  const { stepSources, crashReporter } = useServices();
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const isForeground = useAppSelector(selectIsForeground);
  const { stepSource } = useAppSelector(selectProfile);
  const [selectedSource, setSelectedSource] = useState(
    stepSource === 'none' ? 'health' : stepSource,
  );
  const [isRequesting, setIsRequesting] = useState(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const isRefused = refusal?.source === selectedSource;

  // The user may return from the system settings with access granted.
  useEffect(() => {
    if (!isForeground || !refusal) return;
    stepSources[refusal.source].getPermission().then((permission) => {
      if (permission === 'granted') setRefusal(null);
    }, crashReporter.reportError);
  }, [crashReporter, isForeground, refusal, stepSources]);

  function leaveScreen(): void {
    if (isOnboarded) navigation.goBack();
    else navigation.navigate('Goals');
  }

  async function requestAccess(): Promise<void> {
    setIsRequesting(true);
    const permission = await dispatch(chooseStepSource(selectedSource));
    setIsRequesting(false);
    if (permission === 'granted') leaveScreen();
    else setRefusal({ source: selectedSource, permission });
  }

  return (
    <Screen
      title={isOnboarded ? 'Step source' : 'Step 1 of 2'}
      onBack={navigation.goBack}
      footer={
        isRefused ? (
          <Button label="Continue anyway" onPress={leaveScreen} />
        ) : (
          <>
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              Your phone will ask for permission next. Alongside only reads your step count.
            </Text>
            <Button label="Continue" isLoading={isRequesting} onPress={requestAccess} />
          </>
        )
      }
    >
      <ScreenIntro icon="footsteps" iconSize="large" title="Count your steps">
        Choose where your step count comes from. You can change this later.
      </ScreenIntro>
      <OptionGroup label="Step source">
        {SOURCE_OPTIONS.map(({ source, icon, description }) => (
          <OptionRow
            key={source}
            icon={icon}
            title={STEP_SOURCE_NAMES[source]}
            description={description}
            isSelected={source === selectedSource}
            onPress={() => setSelectedSource(source)}
          />
        ))}
      </OptionGroup>
      {isRefused && (
        <StepsUnavailableNotice
          source={refusal.source}
          isMissing={refusal.permission === 'unavailable'}
          onOpenSettings={() => dispatch(openStepSettings())}
        />
      )}
    </Screen>
  );
}
