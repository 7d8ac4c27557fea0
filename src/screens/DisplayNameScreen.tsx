import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, DiscardSheet, FormTextField, Screen, ScreenIntro } from '../components/ui';
import { INVALID_FIELD_MESSAGES } from '../hooks/describeError';
import { useAppSelector } from '../hooks/useAppStore';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { useGoBack } from '../hooks/useGoBack';
import { useRequest } from '../hooks/useRequest';
import { selectProfile } from '../store/profile/selectors';
import { saveDisplayName } from '../store/profile/thunks';

export function DisplayNameScreen(): ReactElement {
  const goBack = useGoBack();
  const { displayName } = useAppSelector(selectProfile);
  const { isPending, errorMessage, sendRequest, clearError } = useRequest();
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name: displayName ?? '' },
  });
  const discardConfirmation = useDiscardConfirmation(formState.isDirty && !isSaved);

  // An effect, so that the discard confirmation is off by the time the screen is left.
  useEffect(() => {
    if (isSaved) goBack();
  }, [goBack, isSaved]);

  const submitName = handleSubmit(async ({ name }) => {
    if (await sendRequest(saveDisplayName(name))) setIsSaved(true);
  });

  return (
    <Screen
      onBack={goBack}
      footer={<Button label="Save" isLoading={isPending} onPress={submitName} />}
    >
      <ScreenIntro icon="happy" title="What’s your name?">
        Your partner sees it. A first name or a nickname is fine.
      </ScreenIntro>
      <FormTextField
        control={control}
        name="name"
        rules={{ required: INVALID_FIELD_MESSAGES.displayName, onChange: clearError }}
        label="Your name"
        error={errorMessage}
        autoFocus
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitName()}
      />
      <DiscardSheet {...discardConfirmation} />
    </Screen>
  );
}
