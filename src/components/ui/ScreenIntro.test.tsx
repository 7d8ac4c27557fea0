import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { RingIllustration } from './RingIllustration';
import { ScreenIntro } from './ScreenIntro';

it('removes the illustration when the keyboard opens', async () => {
  render(
    <ScreenIntro icon="mail" title="Sign in">
      Enter your email.
    </ScreenIntro>,
  );
  expect(screen.UNSAFE_queryByType(RingIllustration)).not.toBeNull();

  await act(async () => DeviceEventEmitter.emit('keyboardWillShow', {}));

  expect(screen.UNSAFE_queryByType(RingIllustration)).toBeNull();
});
