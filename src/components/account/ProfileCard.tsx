import type { ReactElement } from 'react';

import { Avatar, Button, Card, ListRow, useIsLargeText } from '../ui';

interface ProfileCardProps {
  isSignedIn: boolean;
  displayName: string | null;
  address: string | null;
  onEditName: () => void;
  onSignIn: () => void;
}

export function ProfileCard({
  isSignedIn,
  displayName,
  address,
  onEditName,
  onSignIn,
}: ProfileCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const avatar = !isLargeText && (
    <Avatar name={isSignedIn ? displayName : null} tone="self" size={56} />
  );
  if (isSignedIn) {
    return (
      <Card>
        <ListRow
          leading={avatar}
          title={displayName ?? 'Add your name'}
          description={address ?? undefined}
          onPress={onEditName}
        />
      </Card>
    );
  }
  return (
    <Card>
      <ListRow
        leading={avatar}
        title="Not signed in"
        description="You only need an account to pair, subscribe or get your history back."
      />
      <Button label="Sign in" variant="tinted" size="small" onPress={onSignIn} />
    </Card>
  );
}
