import { millisecondsInDay } from 'date-fns/constants';
import { Pedometer } from 'expo-sensors';
import { StepRecording } from '../../../modules/step-recording';
import { createStepSources as createAndroidSources } from './createStepSources.android';
import { createStepSources as createIosSources } from './createStepSources.ios';
import { PEDOMETER_POLL_INTERVAL_MS } from './pollForChanges';

jest.mock('expo-sensors', () => ({
  Pedometer: {
    isAvailableAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getStepCountAsync: jest.fn(),
  },
}));
jest.mock('../../../modules/step-recording', () => ({
  StepRecording: { isAvailable: jest.fn(), startRecording: jest.fn(), readStepDeltas: jest.fn() },
}));

const sensor = jest.mocked(Pedometer);
const recording = jest.mocked(StepRecording);
const NOW = Date.parse('2027-01-14T12:00:00Z');
const clock = { getTime: () => NOW };

function setPermission(status: string) {
  const response = { status, granted: status === 'granted', canAskAgain: true, expires: 'never' };
  sensor.getPermissionsAsync.mockResolvedValue(response);
  sensor.requestPermissionsAsync.mockResolvedValue(response);
}

beforeEach(() => {
  jest.resetAllMocks();
  setPermission('granted');
  sensor.isAvailableAsync.mockResolvedValue(true);
  sensor.getStepCountAsync.mockResolvedValue({ steps: 912 });
  recording.isAvailable.mockResolvedValue(true);
  recording.readStepDeltas.mockResolvedValue([900, 12]);
});

describe.each([
  { platform: 'iOS', createSources: createIosSources, retentionDayCount: 7 },
  { platform: 'Android', createSources: createAndroidSources, retentionDayCount: 10 },
])('the $platform pedometer', ({ createSources, retentionDayCount }) => {
  const retainedSince = NOW - retentionDayCount * millisecondsInDay;

  it('counts a range within the retained history', async () => {
    expect(await createSources(clock).pedometer.readSteps(retainedSince, NOW)).toBe(912);
  });

  it('returns null instead of a partial count for an older range', async () => {
    expect(await createSources(clock).pedometer.readSteps(retainedSince - 1, NOW)).toBeNull();
  });

  it('returns null before permission was requested', async () => {
    setPermission('undetermined');

    expect(await createSources(clock).pedometer.readSteps(NOW - 1000, NOW)).toBeNull();
  });

  it('reports a refused request as denied', async () => {
    setPermission('denied');

    expect(await createSources(clock).pedometer.requestPermission()).toBe('denied');
  });

  it('is unavailable without a step sensor', async () => {
    sensor.isAvailableAsync.mockResolvedValue(false);

    expect(await createSources(clock).pedometer.requestPermission()).toBe('unavailable');
  });

  it('signals changes until the listener unsubscribes', () => {
    jest.useFakeTimers();
    const listener = jest.fn();
    const unsubscribe = createSources(clock).pedometer.onChange(listener);

    jest.advanceTimersByTime(PEDOMETER_POLL_INTERVAL_MS);
    unsubscribe();
    jest.advanceTimersByTime(PEDOMETER_POLL_INTERVAL_MS);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('Core Motion', () => {
  it('rejects when the query fails', async () => {
    const error = new Error('An error occurred while querying pedometer data');
    sensor.getStepCountAsync.mockRejectedValue(error);

    await expect(createIosSources(clock).pedometer.readSteps(NOW - 1000, NOW)).rejects.toBe(error);
  });
});

describe('Play services recording', () => {
  it('starts once when permission is granted', async () => {
    const { pedometer } = createAndroidSources(clock);

    await pedometer.requestPermission();
    await pedometer.getPermission();

    expect(recording.startRecording).toHaveBeenCalledTimes(1);
  });

  it('starts again on the next read after a failure', async () => {
    const { pedometer } = createAndroidSources(clock);
    recording.startRecording.mockRejectedValueOnce(new Error('17: API_NOT_CONNECTED'));
    await expect(pedometer.requestPermission()).rejects.toThrow('API_NOT_CONNECTED');

    await pedometer.readSteps(NOW - 1000, NOW);

    expect(recording.startRecording).toHaveBeenCalledTimes(2);
  });

  it('queries an unfinished day only up to the current time', async () => {
    await createAndroidSources(clock).pedometer.readSteps(NOW - 1000, NOW + millisecondsInDay);

    expect(recording.readStepDeltas).toHaveBeenCalledWith(NOW - 1000, NOW);
  });

  it('is unavailable without Play services', async () => {
    recording.isAvailable.mockResolvedValue(false);

    expect(await createAndroidSources(clock).pedometer.getPermission()).toBe('unavailable');
  });

  it('returns null for a range without data points', async () => {
    recording.readStepDeltas.mockResolvedValue([]);

    expect(await createAndroidSources(clock).pedometer.readSteps(NOW - 1000, NOW)).toBeNull();
  });
});
