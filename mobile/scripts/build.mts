// Writes each platform's release bundle, its source map and its Hermes bytecode to dist/.
import { mkdirSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { concurrently } from 'concurrently';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

/** Resolves the compiler through react-native, whose runtime needs the same bytecode version. */
function resolveHermesc(): string {
  const relativePath = HERMESC_PATHS[process.platform];
  if (relativePath === undefined) {
    throw new Error(`hermes-compiler has no binary for process.platform=${process.platform}.`);
  }
  const { resolve } = createRequire(import.meta.resolve('react-native/package.json'));
  return path.join(path.dirname(resolve('hermes-compiler/package.json')), relativePath);
}

function getBuildCommand(platform: string) {
  const bundlePath = `dist/index.${platform}.bundle`;
  const command = [
    // Xcode and Gradle also pass Hermes an unminified bundle.
    `react-native bundle --entry-file index.js --platform ${platform} --dev false --minify false`,
    `--bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`,
    `--assets-dest dist/${platform}`,
    `&& "${resolveHermesc()}" -emit-binary -O -w -out ${bundlePath}.hbc ${bundlePath}`,
  ].join(' ');
  return { name: platform, command };
}

rmSync('dist', { recursive: true, force: true });
mkdirSync('dist');

const { result } = concurrently(['ios', 'android'].map(getBuildCommand), {
  killOthersOn: 'failure',
});
await result.catch(() => process.exit(1));
