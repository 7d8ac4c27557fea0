import { useState, type ReactElement } from 'react';
import type { EncouragementKind } from '../../domain/encouragements';
import { Button, Sheet, Text } from '../ui';
import type { EncouragementSenderProps } from './EncouragementBar';
import { formatRemainingCount } from './encouragementLabels';
import { EncouragementTiles } from './EncouragementTiles';

interface EncourageButtonProps extends EncouragementSenderProps {
  size?: 'regular' | 'small';
}

const SMALL_BUTTON_PROPS = { size: 'small', variant: 'tinted', tone: 'partner' } as const;

/** A button that opens a sheet with the four kinds of encouragement. */
export function EncourageButton({
  partnerName,
  remainingCount,
  onSend,
  size,
}: EncourageButtonProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handleSend(kind: EncouragementKind): void {
    setIsSheetVisible(false);
    onSend(kind);
  }

  return (
    <>
      <Button
        label="Encourage"
        onPress={() => setIsSheetVisible(true)}
        {...(size === 'small' && SMALL_BUTTON_PROPS)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={`Encourage ${partnerName}`}
        onClose={() => setIsSheetVisible(false)}
      >
        <EncouragementTiles layout="grid" onSend={handleSend} />
        <Text variant="caption" color="textSecondary" align="center">
          {formatRemainingCount(remainingCount)}
        </Text>
      </Sheet>
    </>
  );
}
