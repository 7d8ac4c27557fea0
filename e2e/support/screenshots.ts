import type { Phone } from './phone';

const DISPLAYS = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
};

/** Covers the layout passes that follow a change of viewport, insets or colour scheme. */
const LAYOUT_DELAY_MS = 250;

/** Writes screenshots/light/<name>.png and screenshots/dark/<name>.png. */
export async function captureScreenshots(
  { page, setColorScheme }: Phone,
  name: string,
  displayName: keyof typeof DISPLAYS = 'regular',
) {
  const { viewport, insets } = DISPLAYS[displayName];
  const fileName = displayName === 'regular' ? name : `${name}-${displayName}`;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  for (const colorScheme of ['dark', 'light'] as const) {
    await setColorScheme(colorScheme);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${colorScheme}/${fileName}.png` });
  }
}
