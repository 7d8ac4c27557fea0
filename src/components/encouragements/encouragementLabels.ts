import type { EncouragementKind } from '../../domain/encouragements';
import type { IconName } from '../ui';

interface EncouragementLabel {
  icon: IconName;
  buttonLabel: string;
  message: string;
}

export const ENCOURAGEMENT_LABELS: Record<EncouragementKind, EncouragementLabel> = {
  cheer: { icon: 'megaphone', buttonLabel: 'Cheer', message: 'Cheering you on' },
  almost: { icon: 'flag', buttonLabel: 'Almost there', message: 'You’re almost there' },
  proud: { icon: 'ribbon', buttonLabel: 'Proud of you', message: 'Proud of you' },
  walkTogether: { icon: 'walk', buttonLabel: 'Let’s walk', message: 'Walk with me?' },
};

export function formatRemainingCount(remainingCount: number): string {
  return remainingCount > 0 ? `${remainingCount} left today` : 'More tomorrow';
}
