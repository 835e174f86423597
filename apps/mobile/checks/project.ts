import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const { resolve: resolveModule } = createRequire(import.meta.url);

/** Every path in these checks is relative to apps/mobile. */
export function pathOf(...parts: string[]): string {
  return path.resolve(fileURLToPath(import.meta.url), '../..', ...parts);
}

export function read(file: string): string {
  return readFileSync(pathOf(file), 'utf8');
}

export function filesIn(folder: string, name: RegExp): string[] {
  return readdirSync(pathOf(folder), { recursive: true, encoding: 'utf8' })
    .filter((file) => name.test(file))
    .map((file) => path.join(folder, file));
}

export function iosFiles(name: RegExp): string[] {
  return ['Homeport', 'HomeportWidgets', 'Shared'].flatMap((group) =>
    filesIn(`ios/${group}`, name),
  );
}

export function androidFiles(name: RegExp): string[] {
  return filesIn('android/app/src', name);
}

/** The first group of every match. */
export function allMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}

export function reactNative(...args: string[]): string {
  return execFileSync('npx', ['--no', 'react-native', ...args], {
    cwd: pathOf(),
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

export function report(check: string, problems: string[]): void {
  console.log(`${problems.length === 0 ? 'ok' : 'FAILED'}: ${check}`);
  for (const problem of problems) console.log(`  ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}
