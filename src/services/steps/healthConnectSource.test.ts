import { Linking } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import { healthConnectSource } from './healthConnectSource';

jest.mock('react-native-health-connect');

const library = jest.mocked(HealthConnect);
const { SDK_AVAILABLE, SDK_UNAVAILABLE, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED } =
  HealthConnect.SdkAvailabilityStatus;
const DAY_START = Date.parse('2027-01-14T00:00:00Z');
const DAY_END = Date.parse('2027-01-15T00:00:00Z');

beforeEach(() => {
  jest.clearAllMocks();
  library.getSdkStatus.mockResolvedValue(SDK_AVAILABLE);
  library.initialize.mockResolvedValue(true);
});

describe('permission', () => {
  it.each([SDK_UNAVAILABLE, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED])(
    'is unavailable at SDK status %i',
    async (status) => {
      library.getSdkStatus.mockResolvedValue(status);
      library.initialize.mockRejectedValue(new Error('Service not available'));

      expect(await healthConnectSource.requestPermission()).toBe('unavailable');
    },
  );

  it('is granted when steps are allowed and background reads are refused', async () => {
    library.requestPermission.mockResolvedValue([{ accessType: 'read', recordType: 'Steps' }]);

    expect(await healthConnectSource.requestPermission()).toBe('granted');
  });

  it('is denied when only background reads are allowed', async () => {
    library.getGrantedPermissions.mockResolvedValue([
      { accessType: 'read', recordType: 'BackgroundAccessPermission' },
    ]);

    expect(await healthConnectSource.getPermission()).toBe('denied');
  });
});

describe('readSteps', () => {
  it('aggregates between the two instants', async () => {
    library.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 5460, dataOrigins: ['android'] });

    expect(await healthConnectSource.readSteps(DAY_START, DAY_END)).toBe(5460);
    expect(library.aggregateRecord).toHaveBeenCalledWith({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: '2027-01-14T00:00:00.000Z',
        endTime: '2027-01-15T00:00:00.000Z',
      },
    });
  });

  it('returns null for a total of 0 that no app recorded', async () => {
    library.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 0, dataOrigins: [] });

    expect(await healthConnectSource.readSteps(DAY_START, DAY_END)).toBeNull();
  });

  it('makes no query for an empty range, which Health Connect refuses', async () => {
    await healthConnectSource.readSteps(DAY_START, DAY_START);

    expect(library.aggregateRecord).not.toHaveBeenCalled();
  });

  it('rejects when the read is not permitted', async () => {
    library.aggregateRecord.mockRejectedValue({ code: 'PERMISSION_ERROR' });

    await expect(healthConnectSource.readSteps(DAY_START, DAY_END)).rejects.toEqual({
      code: 'PERMISSION_ERROR',
    });
  });
});

describe('openSettings', () => {
  it('opens Health Connect when it is installed', async () => {
    await healthConnectSource.openSettings();

    expect(library.openHealthConnectSettings).toHaveBeenCalled();
  });

  it('opens the store page when Health Connect is missing', async () => {
    library.getSdkStatus.mockResolvedValue(SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED);

    await healthConnectSource.openSettings();

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('play.google.com'));
  });
});
