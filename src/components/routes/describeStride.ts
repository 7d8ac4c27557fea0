import { formatTime } from '../../domain/formatTimes';

/** Returns "Morning walk", "Afternoon walk", "Evening walk" or "Night walk". */
export function getStrideTitle(startedAt: number): string {
  const hour = new Date(startedAt).getHours();
  if (hour < 5 || hour >= 21) return 'Night walk';
  if (hour < 12) return 'Morning walk';
  return hour < 17 ? 'Afternoon walk' : 'Evening walk';
}

export function formatTimeRange(stride: { startedAt: number; endedAt: number }): string {
  return `${formatTime(stride.startedAt)} – ${formatTime(stride.endedAt)}`;
}
