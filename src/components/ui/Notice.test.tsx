import { renderAsync } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Notice } from './Notice';

const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announceMock.mockClear());

it('announces the title of a warning', async () => {
  await renderAsync(<Notice tone="warning" title="Sharing failed" message="Try again." />);

  expect(announceMock.mock.calls).toEqual([['Sharing failed']]);
});

it('announces the message of an error without a title', async () => {
  await renderAsync(<Notice tone="danger" message="Try again." />);

  expect(announceMock.mock.calls).toEqual([['Try again.']]);
});

it('does not announce a neutral notice', async () => {
  await renderAsync(<Notice message="Routes stay on this phone." />);

  expect(announceMock).not.toHaveBeenCalled();
});
