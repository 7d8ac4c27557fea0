import { openAccountRow } from '../support/account';
import { DAY_MS, MINUTE_MS } from '../support/environment';
import { test } from '../support/fixtures';
import {
  createInvite,
  createUnpairedUsers,
  joinInvite,
  LONG_NAMES,
  submitInviteCode,
} from '../support/pairing';
import { captureScreenshots } from '../support/screenshots';

test('pairing from invite to confirmation', async ({ environment }) => {
  const { maya, jonah } = await createUnpairedUsers(environment);
  await jonah.tapButton('Invite a partner');
  await captureScreenshots(jonah, 'pairing');
  await captureScreenshots(jonah, 'pairing', 'small');

  const inviteCode = await createInvite(maya);
  await captureScreenshots(maya, 'pairing-invite');
  await captureScreenshots(maya, 'pairing-invite', 'small');
  await jonah.openLink(`pair?code=${inviteCode}`);
  await captureScreenshots(jonah, 'pairing-join');

  await jonah.tapButton('Join');
  await jonah.tapButton('Confirm pairing');
  await jonah.findText('Waiting for Maya').waitFor();
  await captureScreenshots(jonah, 'pairing-waiting');
  await captureScreenshots(maya, 'pairing-confirm');

  await maya.tapButton('Confirm pairing');
  await maya.findButton('Done').waitFor();
  await captureScreenshots(maya, 'pairing-active');
  await maya.tapButton('Done');
  await openAccountRow(maya, 'Pairing');
  await maya.tapButton('Enter another code');
  await submitInviteCode(maya, 'K7M2QX');
  await maya.page.getByRole('alert').waitFor();
  await captureScreenshots(maya, 'pairing-refused');
});

test('declined and expired pairings', async ({ environment }) => {
  const { maya, jonah } = await createUnpairedUsers(environment, LONG_NAMES);
  await joinInvite(jonah, await createInvite(maya));
  await maya.findButton('Decline').waitFor();
  await captureScreenshots(maya, 'pairing-confirm', 'small');

  await jonah.tapButton('Decline');
  await maya.findText('The pairing wasn’t confirmed').waitFor();
  await captureScreenshots(maya, 'pairing-declined');

  await maya.tapButton('Create an invite');
  await maya.findButton('Share').waitFor();
  await environment.advanceClock(DAY_MS + MINUTE_MS);
  await maya.findText('The invite expired').waitFor();
  await captureScreenshots(maya, 'pairing-expired');
});
