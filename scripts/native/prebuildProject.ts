import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory, REPOSITORY_ROOT, runTool } from '../runTool';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'watch-app',
];

export interface PrebuiltProject {
  /** Resolves a path relative to the generated ios/ or android/ directory. */
  resolvePath(relativePath: string): string;
  readFile(relativePath: string): string;
  /** Returns those of `packageNames` that autolinking includes in the build. */
  filterLinkedPackages(packageNames: string[]): string[];
}

function listLinkedPackages(platform: 'ios' | 'android', projectRoot: string): string[] {
  const runAutolinking = (command: string, platformName: string): string =>
    runTool('expo-modules-autolinking', [command, '--platform', platformName, '--json'], {
      cwd: projectRoot,
    });
  const { modules }: { modules: { packageName: string }[] } = JSON.parse(
    runAutolinking('resolve', platform === 'ios' ? 'apple' : platform),
  );
  const { dependencies }: { dependencies: object } = JSON.parse(
    runAutolinking('react-native-config', platform),
  );
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

/** Generates the native project in a temporary copy, so that the working tree stays unchanged. */
export function prebuildProject(platform: 'ios' | 'android'): PrebuiltProject {
  const projectRoot = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'));

  runTool('expo', ['prebuild', '--clean', '--no-install', '--platform', platform], {
    cwd: projectRoot,
  });
  const linkedPackages = listLinkedPackages(platform, projectRoot);

  const resolvePath = (relativePath: string): string =>
    path.join(projectRoot, platform, relativePath);
  return {
    resolvePath,
    readFile: (relativePath) => readFileSync(resolvePath(relativePath), 'utf8'),
    filterLinkedPackages: (packageNames) =>
      packageNames.filter((name) => linkedPackages.includes(name)),
  };
}

/** Packages whose native code the production adapters call on both platforms. */
export const SHARED_NATIVE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@sentry/react-native',
  'expo-background-task',
  'expo-location',
  'expo-maps',
  'expo-network',
  'expo-notifications',
  'expo-secure-store',
  'expo-sensors',
  'expo-sharing',
  'expo-task-manager',
  'store-billing',
];
