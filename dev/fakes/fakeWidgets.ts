import type { CompanionEntry } from '../../src/domain/companionContent';
import type { Widgets } from '../../src/services/widgets/Widgets';

export interface FakeWidgets extends Widgets {
  getTimeline(): CompanionEntry[];
}

export function createFakeWidgets(): FakeWidgets {
  let latestTimeline: CompanionEntry[] = [];
  return {
    async setTimeline(timeline) {
      latestTimeline = timeline;
    },
    getTimeline: () => latestTimeline,
  };
}
