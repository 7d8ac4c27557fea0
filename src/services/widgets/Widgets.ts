import type { CompanionEntry } from '../../domain/companionContent';

export interface Widgets {
  /** Replaces the timeline of every home-screen widget, including those added later. */
  setTimeline(timeline: CompanionEntry[]): Promise<void>;
}
