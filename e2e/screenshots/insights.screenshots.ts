import { DAY_MS } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { LONG_NAMES, toggleStepSharing } from '../support/pairing';
import type { Phone } from '../support/phone';
import { captureScreenshots } from '../support/screenshots';

function chooseGranularity({ page }: Phone, name: string) {
  return page.getByRole('radio', { name }).click();
}

function scrollToText(phone: Phone, text: string | RegExp) {
  return phone.findText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('Insights charts', async ({ environment }) => {
  const { maya } = await environment.createCouple({ historyDays: 400 });
  await maya.tapTab('Insights');
  await captureScreenshots(maya, 'insights-daily');

  await maya.tapButton('Previous week');
  await captureScreenshots(maya, 'insights-daily-previous');
  await maya.tapButton(/^Monday, 4 January/);
  await captureScreenshots(maya, 'insights-bar-selected');

  await chooseGranularity(maya, 'Weekly');
  await captureScreenshots(maya, 'insights-weekly');
  await chooseGranularity(maya, 'Monthly');
  await captureScreenshots(maya, 'insights-monthly');
});

test('Insights month in review', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple({ historyDays: 100 });
  await maya.tapTab('Insights');
  await scrollToText(maya, /steps together/);
  await captureScreenshots(maya, 'insights-review-current');

  await maya.tapButton('Previous month');
  await scrollToText(maya, /steps together/);
  await captureScreenshots(maya, 'insights-review');

  await maya.setOnline(false);
  await maya.tapButton('Previous month');
  await scrollToText(maya, /couldn’t load/);
  await captureScreenshots(maya, 'insights-review-offline');

  await maya.setOnline(true);
  await toggleStepSharing(jonah);
  await scrollToText(maya, /while you both share steps/);
  await captureScreenshots(maya, 'insights-review-hidden');
});

test('Insights from the first day to the end of the preview', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await phone.tapTab('Insights');
  await captureScreenshots(phone, 'insights-no-steps');

  await phone.addSteps(3_240);
  await expect(phone.findText('Your first day is under way')).toBeVisible();
  await captureScreenshots(phone, 'insights-first-day');

  await environment.advanceClock(DAY_MS);
  await captureScreenshots(phone, 'insights-second-day');
  await scrollToText(phone, 'January so far');
  await captureScreenshots(phone, 'insights-review-unpaired');

  for (const steps of [7_420, 9_180, 5_660, 8_050, 11_240, 7_310, 4_870]) {
    await environment.advanceClock(DAY_MS);
    await phone.addSteps(steps);
  }
  await expect(phone.findText('Last 7 days')).toBeVisible();
  await captureScreenshots(phone, 'insights-free');
  await captureScreenshots(phone, 'insights-free', 'small');
});

test('Insights on a small phone with long values', async ({ environment }) => {
  const { maya } = await environment.createCouple({ names: LONG_NAMES, historyDays: 400 });
  await maya.addSteps(118_000);
  await maya.tapTab('Insights');
  await captureScreenshots(maya, 'insights-daily', 'small');
  await chooseGranularity(maya, 'Weekly');
  await captureScreenshots(maya, 'insights-weekly', 'small');
  await chooseGranularity(maya, 'Monthly');
  await captureScreenshots(maya, 'insights-monthly', 'small');
  await scrollToText(maya, 'Daily average');
  await captureScreenshots(maya, 'insights-stats', 'small');
  await scrollToText(maya, /steps together/);
  await captureScreenshots(maya, 'insights-review', 'small');
});
