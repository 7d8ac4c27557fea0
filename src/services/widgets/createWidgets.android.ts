import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { findEntry, type CompanionEntry } from '../../domain/companionContent';
import { renderAndroidWidget } from '../../widgets/AndroidWidget';
import type { Clock } from '../clock/Clock';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import type { Widgets } from './Widgets';

/** Declared in app.config.ts. */
const WIDGET_NAMES = ['SmallStepsWidget', 'MediumStepsWidget'];
const TIMELINE_KEY = 'widgetTimeline';

/**
 * Android has no widget timeline, so it is stored and a headless task draws the entry in force.
 * Call this at the entry module's scope, where that task must be registered.
 */
export function createWidgets(storage: KeyValueStorage, clock: Clock): Widgets {
  let latestTimeline: CompanionEntry[] | undefined;

  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const storedJson = await storage.getItem(TIMELINE_KEY);
    // A timeline set during the read, or one whose write failed, is newer than the stored one.
    const timeline: CompanionEntry[] = latestTimeline ?? JSON.parse(storedJson ?? '[]');
    renderWidget(renderAndroidWidget(findEntry(timeline, clock.getTime()), widgetInfo));
  });

  return {
    async setTimeline(timeline) {
      latestTimeline = timeline;
      const entry = findEntry(timeline, clock.getTime());
      const updates = WIDGET_NAMES.map((widgetName) =>
        requestWidgetUpdate({
          widgetName,
          renderWidget: (widgetInfo) => renderAndroidWidget(entry, widgetInfo),
        }),
      );
      await Promise.all([...updates, storage.setItem(TIMELINE_KEY, JSON.stringify(timeline))]);
    },
  };
}
