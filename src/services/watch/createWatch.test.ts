import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createCompanionSnapshot, SNAPSHOT_TIME } from '../../../test/createCompanionSnapshot';
import { createWatchContent } from '../../domain/companionContent';

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  updateApplicationContext: jest.fn(),
  replyToMessageWithId: jest.fn(),
};
NativeModules.WatchConnectivity = nativeModule;
const { createWatch } = jest.requireActual('./createWatch.ios');

const content = createWatchContent(createCompanionSnapshot(), SNAPSHOT_TIME);
const handleMessage = jest.fn(async () => ({ isApplied: true, content }));
let watch;
let unsubscribe;

async function emitEvent(name: string, body: object) {
  DeviceEventEmitter.emit(name, body);
  await new Promise(setImmediate);
}

beforeEach(() => {
  jest.clearAllMocks();
  watch = createWatch();
  unsubscribe = watch.onMessage(handleMessage);
});

afterEach(() => unsubscribe());

it('sends content as one string, because a property list cannot hold null', () => {
  watch.sendContent(content);

  expect(nativeModule.updateApplicationContext).toHaveBeenCalledWith({
    content: JSON.stringify(content),
  });
});

it('replies to a message by the id that the library assigned', async () => {
  await emitEvent('WatchReceiveMessage', { id: 'message-1', type: 'refresh' });

  expect(nativeModule.replyToMessageWithId).toHaveBeenCalledWith('message-1', {
    isApplied: true,
    content: JSON.stringify(content),
  });
});

it('handles a message that expects no reply', async () => {
  await emitEvent('WatchReceiveMessage', { type: 'refresh' });

  expect(handleMessage).toHaveBeenCalledWith({ type: 'refresh' });
  expect(nativeModule.replyToMessageWithId).not.toHaveBeenCalled();
});

it('sends the latest content again when the watch app is installed', async () => {
  watch.sendContent(content);

  await emitEvent('WatchInstallStatusChanged', { installed: true });

  expect(nativeModule.updateApplicationContext).toHaveBeenCalledTimes(2);
});
