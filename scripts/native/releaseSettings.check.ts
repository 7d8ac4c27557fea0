import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it } from 'node:test';
import { createTemporaryDirectory, EXAMPLE_SETTINGS, runTool } from '../runTool';

/** Runs the command with which Xcode and Gradle create a release bundle. */
function createReleaseBundle(apiUrl: string): void {
  const bundlePath = path.join(createTemporaryDirectory(), 'main.jsbundle');
  runTool(
    'expo',
    ['export:embed', '--platform', 'ios', '--dev', 'false', '--bundle-output', bundlePath],
    { settings: { ...EXAMPLE_SETTINGS, API_URL: apiUrl } },
  );
}

describe('a release build', () => {
  it('fails without API_URL', () => {
    assert.throws(() => createReleaseBundle(''), /API_URL must be an https:\/\/ URL/);
  });

  it('fails with an unencrypted API_URL', () => {
    assert.throws(
      () => createReleaseBundle('http://api.example.com'),
      /received "http:\/\/api\.example\.com"/,
    );
  });
});
