import { randomUUID } from 'node:crypto';
import {
  BLOCK_SIZE_M,
  convertToCoordinates,
  createStreetGrid,
} from '../../dev/fakes/map/streetGrid';
import { createThumbnail } from '../../src/domain/routeThumbnail';
import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';
import { writeRoute } from '../../src/store/routes/routeStorage';
import { DAY_MS, MINUTE_MS, START_TIME, type Environment } from './environment';
import type { Phone } from './phone';
import { enableMap, simulateMovement, startStride } from './strides';

/** Paths along the streets of the SVG map, one compass direction per block. */
const PATHS = [
  'NNENNEESESSWSW',
  'EENENNWNNEEEN',
  'NNNEEESSSWW',
  'WNWWNNENENNWWWNNEE',
  'SESEENEESS',
];
const DIRECTIONS = { N: [0, -1], E: [1, 0], S: [0, 1], W: [-1, 0] };
const BLOCK_DURATION_MS = 103_000;
const BLOCK_STEP_COUNT = 193;

function createStreetRoute(path: string, startedAt: number) {
  const grid = createStreetGrid({ lat: 52, lng: 5 });
  const positions = [{ column: 0, row: 18 }];
  for (const direction of path) {
    const { column, row } = positions.at(-1)!;
    const [columnDelta, rowDelta] = DIRECTIONS[direction];
    positions.push({ column: column + columnDelta, row: row + rowDelta });
  }
  const points = positions.map((position, index) => ({
    ...convertToCoordinates(position, grid),
    time: startedAt + index * BLOCK_DURATION_MS,
    segment: 0,
  }));
  const durationMs = path.length * BLOCK_DURATION_MS;
  const summary = {
    id: randomUUID(),
    startedAt,
    endedAt: startedAt + durationMs,
    durationMs,
    steps: path.length * BLOCK_STEP_COUNT,
    distanceM: path.length * BLOCK_SIZE_M,
    outcome: 'ended' as const,
    pointCount: points.length,
    thumbnail: createThumbnail(points),
  };
  return { summary, points };
}

/** Stores `routeCount` past routes on a phone that has neither signed in nor opened Routes. */
export async function seedRoutes({ page }: Phone, routeCount: number) {
  const entries: [string, string][] = [];
  const storage = { setItem: async (key, value) => void entries.push([key, value]) };
  for (let index = 0; index < routeCount; index += 1) {
    const startedAt =
      Date.parse(START_TIME) - index * 3 * DAY_MS - (48 + (index % 3) * 283) * MINUTE_MS;
    const route = createStreetRoute(PATHS[index % PATHS.length], startedAt);
    await writeRoute(storage as KeyValueStorage, null, route);
  }
  await page.evaluate(
    (items) =>
      Promise.all(items.map(([key, value]) => devPhone.services.storage.setItem(key, value))),
    entries,
  );
}

/** Records a route of about 840 m, and leaves the phone on the Routes tab. */
export async function recordRoute(environment: Environment, phone: Phone) {
  await startStride(phone);
  await enableMap(phone);
  await simulateMovement(environment, phone, 10 * MINUTE_MS);
  await phone.tapButton('Stop');
  await phone.tapTab('Routes');
}

export async function listRouteKeys({ page }: Phone) {
  const keys = await page.evaluate(() => devPhone.services.storage.getAllKeys());
  return keys.filter((key) => key.startsWith('route/')).sort();
}

export function findRouteRows(phone: Phone) {
  return phone.findButton(/^(Morning|Afternoon|Evening|Night) walk/);
}

export async function swipeFirstRoute(phone: Phone) {
  const { x, y, width, height } = (await findRouteRows(phone).first().boundingBox())!;
  const { mouse } = phone.page;
  await mouse.move(x + width - 20, y + height / 2);
  await mouse.down();
  await mouse.move(x + 20, y + height / 2, { steps: 10 });
  await mouse.up();
}
