import { NativeModules } from 'react-native';

const nativeMethods = {
  isAvailable: jest.fn(),
  getAuthStatus: jest.fn(),
  initHealthKit: jest.fn(),
  getDailyStepCountSamples: jest.fn(),
};
// As under the New Architecture, the methods are on the prototype, which needs the library's patch.
NativeModules.AppleHealthKit = Object.create(nativeMethods);
const { healthKitSource } = jest.requireActual('./healthKitSource');

const DAY_START = Date.parse('2027-01-14T00:00:00+01:00');
const DAY_END = Date.parse('2027-01-15T00:00:00+01:00');

function setReply(method: jest.Mock, ...callbackArguments: unknown[]) {
  method.mockImplementation((...parameters) => parameters.at(-1)(...callbackArguments));
}

function setBuckets(valuesByDate: Record<string, number>) {
  const buckets = Object.entries(valuesByDate).map(([date, value]) => ({
    startDate: `${date}T00:00:00.000+0100`,
    value,
    metadata: [
      { sourceName: 'iPhone', quantity: value },
      { sourceName: 'Apple Watch', quantity: value },
    ],
  }));
  setReply(nativeMethods.getDailyStepCountSamples, null, buckets);
}

beforeEach(() => {
  jest.clearAllMocks();
  setReply(nativeMethods.isAvailable, null, true);
  setReply(nativeMethods.getAuthStatus, null, { permissions: { read: [0], write: [] } });
  setReply(nativeMethods.initHealthKit, null, true);
});

describe('permission', () => {
  it('is undetermined before the first request', async () => {
    expect(await healthKitSource.getPermission()).toBe('undetermined');
  });

  it('is granted when HealthKit reports only that writing is denied', async () => {
    setReply(nativeMethods.getAuthStatus, null, { permissions: { read: [1], write: [] } });

    expect(await healthKitSource.getPermission()).toBe('granted');
  });

  it('is unavailable on a device without HealthKit', async () => {
    setReply(nativeMethods.isAvailable, null, false);

    expect(await healthKitSource.requestPermission()).toBe('unavailable');
  });

  it('is requested for reading steps only', async () => {
    await healthKitSource.requestPermission();

    expect(nativeMethods.initHealthKit.mock.calls[0][0]).toEqual({
      permissions: { read: ['StepCount'], write: [] },
    });
  });

  it('rejects with the message of a failed authorization', async () => {
    setReply(nativeMethods.initHealthKit, { message: 'Error with HealthKit authorization: 4' });

    await expect(healthKitSource.requestPermission()).rejects.toThrow('HealthKit authorization');
  });
});

describe('readSteps', () => {
  it('returns the rounded de-duplicated total, not the sum of the sources', async () => {
    setBuckets({ '2027-01-14': 5459.6 });

    expect(await healthKitSource.readSteps(DAY_START, DAY_END)).toBe(5460);
  });

  it('excludes the bucket that starts at endTime', async () => {
    setBuckets({ '2027-01-15': 120, '2027-01-14': 5460 });

    expect(await healthKitSource.readSteps(DAY_START, DAY_END)).toBe(5460);
  });

  it('requests one bucket for a day of 23.5 hours', async () => {
    setBuckets({});

    await healthKitSource.readSteps(DAY_START, DAY_END - 30 * 60_000);

    expect(nativeMethods.getDailyStepCountSamples.mock.calls[0][0]).toEqual({
      startDate: '2027-01-13T23:00:00.000Z',
      endDate: '2027-01-14T22:30:00.000Z',
      period: 1410,
    });
  });

  it('returns null for the empty reply of a locked phone or a refused read', async () => {
    setBuckets({});

    expect(await healthKitSource.readSteps(DAY_START, DAY_END)).toBeNull();
  });

  it('makes no query for an empty range', async () => {
    await healthKitSource.readSteps(DAY_START, DAY_START);

    expect(nativeMethods.getDailyStepCountSamples).not.toHaveBeenCalled();
  });
});
