/** Exports the production iOS and Android bundles, and fails if either contains a file from dev/. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.join(__dirname, '..');
const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'frontend/mobile');

function exportBundles(outputDirectory: string): void {
  // The Hermes compiler has no build for Linux on Arm, and bytecode adds nothing to this check.
  const options = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(platform: string, bundlePath: string): void {
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const sourcePaths = sourceMap.sources.map((source) => path.join(REPOSITORY_DIRECTORY, source));
  if (!sourcePaths.includes(path.join(MOBILE_DIRECTORY, 'src/App.tsx'))) {
    throw new Error(
      `The ${platform} source map does not list src/App.tsx, so its paths cannot be checked.`,
    );
  }
  const devPaths = sourcePaths.filter((sourcePath) => sourcePath.startsWith(__dirname + path.sep));
  if (devPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains files from dev/:\n${devPaths.join('\n')}`);
  }
  // A misconfigured NativeWind only warns, and then ships an app without styles.
  if (!readFileSync(bundlePath, 'utf8').includes('--color-card')) {
    throw new Error(`The ${platform} bundle does not contain the compiled Tailwind styles.`);
  }
  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sourcePaths.length} modules, ${sizeMb} MB, nothing from dev/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'siltline-bundles-'));
try {
  exportBundles(outputDirectory);
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );
  for (const platform of ['ios', 'android']) {
    checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle));
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
