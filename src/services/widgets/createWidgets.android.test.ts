import { randomUUID } from 'node:crypto';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import {
  createCompanionSnapshot,
  OWN_DAY_END,
  SNAPSHOT_TIME,
  WIDGET_STATES,
} from '../../../test/createCompanionSnapshot';
import { createCompanionTimeline } from '../../domain/companionContent';
import { darkColors, lightColors } from '../../theme/palettes';

const SMALL_WIDGET = { widgetName: 'SmallStepsWidget', widgetId: 1, width: 170, height: 170 };
const MEDIUM_WIDGET = { widgetName: 'MediumStepsWidget', widgetId: 2, width: 340, height: 170 };

const drawWidgetById = jest.fn();
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
Platform.OS = 'android';
NativeModules.AndroidWidget = {
  drawWidgetById,
  getWidgetInfo: async (name: string) =>
    [SMALL_WIDGET, MEDIUM_WIDGET].filter(({ widgetName }) => widgetName === name),
};
const { createWidgets } = jest.requireActual('./createWidgets.android');

function launchApp({ storage = createFakeStorage(randomUUID()), time = SNAPSHOT_TIME } = {}) {
  const widgets = createWidgets(storage, { getTime: () => time });
  const runTask = registerHeadlessTask.mock.lastCall[1]();
  drawWidgetById.mockClear();
  return {
    storage,
    setSnapshot: (overrides = {}) =>
      widgets.setTimeline(createCompanionTimeline(createCompanionSnapshot(overrides), time)),
    runPeriodicUpdate: () => runTask({ ...SMALL_WIDGET, widgetAction: 'WIDGET_UPDATE' }),
  };
}

function listDrawnTrees() {
  return drawWidgetById.mock.calls.map(([trees]) => JSON.stringify(trees));
}

it.each(WIDGET_STATES)(
  'draws the %s state with "%s" in both sizes',
  async (_state, text, overrides) => {
    await launchApp().setSnapshot(overrides);

    const expectedTree = expect.stringContaining(`"text":"${text}"`);
    expect(listDrawnTrees()).toEqual([expectedTree, expectedTree]);
  },
);

it('draws a light and a dark appearance', async () => {
  await launchApp().setSnapshot();

  expect(drawWidgetById.mock.lastCall[0]).toMatchObject({
    light: { props: { backgroundColor: lightColors.surface } },
    dark: { props: { backgroundColor: darkColors.surface } },
  });
});

it('opens Home on a tap', async () => {
  await launchApp().setSnapshot();

  expect(drawWidgetById.mock.lastCall[0].light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'alongside://home' },
  });
});

it('drops yesterday’s count in a periodic update after the app was closed', async () => {
  const { storage, setSnapshot } = launchApp();
  await setSnapshot();

  await launchApp({ storage, time: OWN_DAY_END }).runPeriodicUpdate();

  expect(listDrawnTrees()[0]).toContain('No data');
  expect(listDrawnTrees()[0]).not.toContain('5,460');
});

it('asks to open the app before any timeline was set', async () => {
  await launchApp().runPeriodicUpdate();

  expect(listDrawnTrees()[0]).toContain('Open the app to get started.');
});

it('does not redraw a former partner after a failed write', async () => {
  const { storage, setSnapshot, runPeriodicUpdate } = launchApp();
  await setSnapshot();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));
  await expect(setSnapshot({ partner: { status: 'unpaired' } })).rejects.toThrow('full');

  await runPeriodicUpdate();

  expect(listDrawnTrees().at(-1)).not.toContain('Jonah');
});
