import { existsSync, readdirSync } from 'node:fs';
import { pathOf, reactNative, read } from './project';

/** The slider comes with react-native-nitro-sound, which never imports it. */
const NOT_TO_LINK = ['react-native', '@react-native-community/slider'];

interface Autolinked {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

interface Lockfile {
  packages: Record<string, { dev?: boolean }>;
}

/** A library that only another library depends on is installed, but not linked. */
export function autolinkingProblems(): string[] {
  const { dependencies }: Autolinked = JSON.parse(reactNative('config'));
  return nativeLibraries().flatMap((name) =>
    ['ios', 'android']
      .filter((platform) => !dependencies[name]?.platforms[platform])
      .map((platform) => `${name} is not linked on ${platform}`),
  );
}

function nativeLibraries(): string[] {
  const { packages }: Lockfile = JSON.parse(read('../../package-lock.json'));
  return Object.entries(packages)
    .filter(([folder, { dev }]) => !dev && hasPodspec(pathOf('../..', folder)))
    .map(([folder]) => folder.replace(/.*node_modules\//, ''))
    .filter((name) => !NOT_TO_LINK.includes(name));
}

function hasPodspec(folder: string): boolean {
  return existsSync(folder) && readdirSync(folder).some((file) => file.endsWith('.podspec'));
}
