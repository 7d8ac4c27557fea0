import * as Clipboard from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CODE_LENGTH, normalizeCode } from '../../domain/codes';
import { Button, Card, CodeField, Row, RowLabel, showToast } from '../ui';

interface JoinFormProps {
  title: string;
  code: string;
  isPending: boolean;
  errorMessage?: string;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

export function JoinForm({
  title,
  code,
  isPending,
  errorMessage,
  onChange,
  onSubmit,
}: JoinFormProps): ReactElement {
  async function pasteCode(): Promise<void> {
    const pastedCode = normalizeCode(await Clipboard.getStringAsync());
    if (pastedCode) onChange(pastedCode);
    else showToast('Copy the code first, then paste it here.');
  }

  return (
    <Card>
      <Row>
        <RowLabel title={title} description="Nothing is shared until you both confirm." />
      </Row>
      <CodeField
        label="Invite code"
        kind="alphanumeric"
        value={code}
        error={errorMessage}
        onChange={onChange}
        onSubmit={onSubmit}
      />
      <Row gap="sm">
        <Button
          label="Paste"
          icon="clipboard-outline"
          variant="tinted"
          tone="neutral"
          size="small"
          onPress={pasteCode}
          style={styles.button}
        />
        <Button
          label="Join"
          variant={code.length === CODE_LENGTH ? 'filled' : 'tinted'}
          tone="partner"
          size="small"
          isLoading={isPending}
          onPress={onSubmit}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
