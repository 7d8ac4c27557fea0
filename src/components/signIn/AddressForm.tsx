import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, FormTextField, Screen, ScreenIntro } from '../ui';
import { SIGN_IN_METHODS, type SignInTarget } from './signInMethods';

interface AddressFormProps {
  title: string;
  explanation: string;
  initialTarget: SignInTarget;
  isPhoneOffered: boolean;
  isPending: boolean;
  errorMessage?: string;
  onEdit: () => void;
  onSubmit: (target: SignInTarget) => void;
  onBack: () => void;
}

export function AddressForm({
  title,
  explanation,
  initialTarget,
  isPhoneOffered,
  isPending,
  errorMessage,
  onEdit,
  onSubmit,
  onBack,
}: AddressFormProps): ReactElement {
  const [method, setMethod] = useState(initialTarget.method);
  const { control, handleSubmit } = useForm({
    defaultValues: { email: '', phone: '', [initialTarget.method]: initialTarget.address },
  });
  const { icon, requiredMessage, field } = SIGN_IN_METHODS[method];
  const otherMethod = method === 'email' ? 'phone' : 'email';
  const submitAddress = handleSubmit((fields) =>
    onSubmit({ method, address: fields[method].trim() }),
  );

  return (
    <Screen
      onBack={onBack}
      footer={<Button label="Send code" isLoading={isPending} onPress={submitAddress} />}
    >
      <ScreenIntro icon={icon} title={title}>
        {explanation}
      </ScreenIntro>
      <FormTextField
        key={method}
        {...field}
        control={control}
        name={method}
        rules={{ required: requiredMessage, onChange: onEdit }}
        error={errorMessage}
        hint="We’ll send you a code. No password needed."
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitAddress()}
      />
      {isPhoneOffered && (
        <Button
          variant="plain"
          size="small"
          label={SIGN_IN_METHODS[otherMethod].switchLabel}
          onPress={() => {
            setMethod(otherMethod);
            onEdit();
          }}
        />
      )}
    </Screen>
  );
}
