import { millisecondsInHour } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import type { Encouragement } from '../../domain/encouragements';
import { formatRelativeDay, formatTime } from '../../domain/formatTimes';
import { Avatar, Button, ListRow } from '../ui';
import { ENCOURAGEMENT_LABELS } from './encouragementLabels';

interface EncouragementRowProps {
  encouragement: Encouragement;
  selfName: string;
  partnerName: string;
  currentTime: number;
  onStartStride: () => void;
}

const STRIDE_OFFER_DURATION_MS = 3 * millisecondsInHour;

function formatDetails({ encouragement, partnerName, currentTime }: EncouragementRowProps): string {
  const { status, sentAt } = encouragement;
  if (sentAt === null) return 'You · Queued';
  const timeText = isSameDay(sentAt, currentTime)
    ? formatTime(sentAt)
    : formatRelativeDay(sentAt, currentTime);
  if (status === 'received') return `${partnerName} · ${timeText}`;
  return `You · ${timeText} · ${status === 'seen' ? 'Seen' : 'Sent'}`;
}

export function EncouragementRow(props: EncouragementRowProps): ReactElement {
  const { encouragement, selfName, partnerName, currentTime, onStartStride } = props;
  const isReceived = encouragement.status === 'received';
  const isRecent = currentTime - (encouragement.sentAt ?? currentTime) < STRIDE_OFFER_DURATION_MS;
  const isStrideOffered = isReceived && isRecent && encouragement.kind === 'walkTogether';

  return (
    <ListRow
      title={ENCOURAGEMENT_LABELS[encouragement.kind].message}
      description={formatDetails(props)}
      leading={
        <Avatar
          name={isReceived ? partnerName : selfName}
          tone={isReceived ? 'partner' : 'self'}
          size={36}
        />
      }
      trailing={
        isStrideOffered && (
          <Button label="Start Stride" size="small" variant="tinted" onPress={onStartStride} />
        )
      }
    />
  );
}
