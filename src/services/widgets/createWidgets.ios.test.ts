import { runInNewContext } from 'node:vm';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import {
  createCompanionSnapshot,
  OWN_DAY_END,
  SNAPSHOT_TIME,
  WIDGET_STATES,
} from '../../../test/createCompanionSnapshot';
import { createCompanionTimeline } from '../../domain/companionContent';
import { darkColors, lightColors } from '../../theme/palettes';
import { createWidgets } from './createWidgets.ios';

const mockUpdateTimeline = jest.fn();
jest.mock('expo-widgets', () => ({
  createWidget: jest.fn(() => ({ updateTimeline: mockUpdateTimeline })),
}));

/** Views that expo-widgets' DynamicView.swift can render. */
const VIEW_NAMES = ['Circle', 'Divider', 'HStack', 'Image', 'Spacer', 'Text', 'VStack', 'ZStack'];

async function setSnapshot(overrides = {}) {
  const timeline = createCompanionTimeline(createCompanionSnapshot(overrides), SNAPSHOT_TIME);
  await createWidgets().setTimeline(timeline);
  return mockUpdateTimeline.mock.lastCall[0];
}

/** Evaluates the registered layout string as the extension does: without the module's scope. */
function renderLayout(props: object, environment = {}) {
  const createNode = (type: string, nodeProps: object) => ({ type, ...nodeProps });
  const layout = runInNewContext(`(${jest.mocked(createWidget).mock.lastCall[1]})`, {
    ...modifiers,
    ...Object.fromEntries(VIEW_NAMES.map((name) => [name, name])),
    _jsx: createNode,
    _jsxs: createNode,
  });
  return layout(props, { widgetFamily: 'systemSmall', colorScheme: 'light', ...environment });
}

describe.each(['systemSmall', 'systemMedium'])('%s', (widgetFamily) => {
  it.each(WIDGET_STATES)('renders the %s state with "%s"', async (_state, text, overrides) => {
    const [{ props }] = await setSnapshot(overrides);

    expect(JSON.stringify(renderLayout(props, { widgetFamily }))).toContain(`"children":"${text}"`);
  });
});

it.each([
  ['light', lightColors.surface],
  ['dark', darkColors.surface],
])('has the theme’s surface in the %s appearance', async (colorScheme, surface) => {
  const [{ props }] = await setSnapshot();

  expect(renderLayout(props, { colorScheme }).modifiers).toContainEqual(
    modifiers.containerBackground(surface, 'widget'),
  );
});

it('opens Home on a tap', async () => {
  const [{ props }] = await setSnapshot();

  expect(renderLayout(props).modifiers).toContainEqual(modifiers.widgetURL('alongside://home'));
});

it('renders the placeholder, which has no props', () => {
  createWidgets();

  expect(JSON.stringify(renderLayout({}))).toContain('Alongside');
});

it('schedules an entry without the count for midnight', async () => {
  const [, { date, props }] = await setSnapshot();

  expect(date).toEqual(new Date(OWN_DAY_END));
  expect(JSON.stringify(renderLayout(props))).not.toContain('5,460');
});

it.each(WIDGET_STATES)(
  'stores no null in UserDefaults for the %s state',
  async (_state, _text, overrides) => {
    expect(JSON.stringify(await setSnapshot(overrides))).not.toContain('null');
  },
);
