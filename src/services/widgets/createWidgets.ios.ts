import { createWidget } from 'expo-widgets';
import { IosWidget } from '../../widgets/IosWidget';
import { widgetResources } from '../../widgets/widgetResources';
import type { Widgets } from './Widgets';

/** Declared in app.config.ts. */
const WIDGET_NAME = 'StepsWidget';

export function createWidgets(): Widgets {
  const widget = createWidget(WIDGET_NAME, IosWidget);
  return {
    async setTimeline(timeline) {
      widget.updateTimeline(
        timeline.map((entry) => ({
          date: new Date(entry.startsAt),
          props: { entry, resources: widgetResources },
        })),
      );
    },
  };
}
