import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathOf, reactNative, read, report, resolveModule } from './project';

const NOT_FOR_RELEASE = [
  /^apps\/mobile\/(dev|e2e|checks)\//,
  /^apps\/api\//,
  /^(apps|packages)\/.*(\/testing\/|\/integration\/|\.test\.)/,
  /node_modules\/(react-native-web|react-dom)\//,
];

const HERMESC = path.join(
  path.dirname(resolveModule('hermes-compiler/package.json')),
  `hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`,
);

function checkBundle(platform: string, folder: string): void {
  const bundle = path.join(folder, `${platform}.js`);
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  );
  // Optimising takes several times as long, and finds no more faults.
  execFileSync(HERMESC, ['-emit-binary', '-O0', '-w', '-out', `${bundle}.hbc`, bundle]);

  const { sources }: { sources: string[] } = JSON.parse(read(`${bundle}.map`));
  const files = sources.map((source) => path.relative(pathOf('../..'), source));
  const problems = files
    .filter((file) => NOT_FOR_RELEASE.some((pattern) => pattern.test(file)))
    .map((file) => `${file} is in the bundle`);
  if (!files.includes('apps/mobile/index.js')) problems.push('The source map lacks index.js');

  const megabytes = (statSync(bundle).size / 1e6).toFixed(1);
  report(`${platform} release bundle (${files.length} files, ${megabytes} MB)`, problems);
}

const folder = mkdtempSync(path.join(tmpdir(), 'homeport-bundles-'));
try {
  checkBundle('ios', folder);
  checkBundle('android', folder);
} finally {
  rmSync(folder, { recursive: true });
}
