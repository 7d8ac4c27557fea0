import { useState, type ReactElement } from 'react';

import { CODE_LENGTH } from '../../domain/codes';
import { Button, CodeField, Row, Screen, ScreenIntro, Strong } from '../ui';
import { SIGN_IN_METHODS, type SignInTarget } from './signInMethods';

interface CodeFormProps {
  target: SignInTarget;
  isPending: boolean;
  errorMessage?: string;
  onEdit: () => void;
  onSubmit: (code: string) => void;
  onResend: () => void;
  onBack: () => void;
}

export function CodeForm({
  target,
  isPending,
  errorMessage,
  onEdit,
  onSubmit,
  onResend,
  onBack,
}: CodeFormProps): ReactElement {
  const [code, setCode] = useState('');
  const { icon, sentTitle, changeLabel } = SIGN_IN_METHODS[target.method];

  function changeCode(nextCode: string): void {
    if (nextCode === code) return;
    setCode(nextCode);
    onEdit();
    if (nextCode.length === CODE_LENGTH) onSubmit(nextCode);
  }

  return (
    <Screen
      onBack={onBack}
      footer={<Button label="Sign in" isLoading={isPending} onPress={() => onSubmit(code)} />}
    >
      <ScreenIntro icon={icon} title={sentTitle}>
        Enter the code we sent to <Strong>{target.address}</Strong>
        {target.method === 'email' && ', or open the link on this phone'}. It works for 10 minutes.
      </ScreenIntro>
      <CodeField
        label="Sign-in code"
        kind="numeric"
        value={code}
        error={errorMessage}
        autoFocus
        onChange={changeCode}
        onSubmit={() => onSubmit(code)}
      />
      <Row isSpread gap="xs">
        <Button
          variant="plain"
          size="small"
          label="Send a new code"
          onPress={() => {
            setCode('');
            onResend();
          }}
        />
        <Button variant="plain" size="small" tone="neutral" label={changeLabel} onPress={onBack} />
      </Row>
    </Screen>
  );
}
