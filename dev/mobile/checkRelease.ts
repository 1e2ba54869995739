// Checks the output of `npm run build` and the native projects' generated inputs. Needs no SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dependencies } from '@dutymark/mobile/package.json';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../environment';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';

const PLATFORMS = ['ios', 'android'];
const MOBILE_DIRECTORY = path.resolve('mobile');
const REACT_NATIVE_DIRECTORY = path.resolve('node_modules/react-native');
const BUNDLE_PATHS = PLATFORMS.map((platform) => `mobile/dist/index.${platform}.bundle`);
const FUNCTIONS_PATH = 'backend/dist/index.js';

const DEV_SOURCE_PATTERN = /^dev\/|^(backend|mobile|packages)\/.*(\/testing\/|\.test\.)/;
const DEV_VALUES = [
  PROJECT_ID,
  TEST_PASSWORD,
  ...TEST_LOGINS.map(({ email }) => email),
  ...[LOOPBACK_HOST, 'localhost', '10.0.2.2'].flatMap((host) =>
    Object.values(PORTS).map((port) => `${host}:${port}`),
  ),
];

const nativePackageNames = Object.keys(dependencies).filter((name) =>
  existsSync(`node_modules/${name}/android`),
);

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

function runReactNativeScript(scriptPath: string, ...scriptArguments: string[]): string {
  return execFileSync(
    process.execPath,
    [path.join(REACT_NATIVE_DIRECTORY, scriptPath), ...scriptArguments],
    { cwd: MOBILE_DIRECTORY, encoding: 'utf8' },
  );
}

function checkAutolinking(): void {
  const config = JSON.parse(runReactNativeScript('cli.js', 'config')) as {
    dependencies: Record<string, { platforms: Record<string, object | null> }>;
  };
  for (const platform of PLATFORMS) {
    const unlinkedNames = nativePackageNames.filter(
      (name) => !config.dependencies[name]?.platforms[platform],
    );
    assert.deepEqual(unlinkedNames, [], `Not autolinked on ${platform}: ${unlinkedNames.join()}`);
  }
  console.log(`Autolinking lists all ${nativePackageNames.length} native dependencies.`);
}

/** Omits the libraries that publish their generated code. */
function listCodegenSpecNames(): string[] {
  return nativePackageNames.flatMap((name) => {
    const { codegenConfig } = readJson<{
      codegenConfig?: { name: string; includesGeneratedCode?: boolean };
    }>(`node_modules/${name}/package.json`);
    return codegenConfig && !codegenConfig.includesGeneratedCode ? codegenConfig.name : [];
  });
}

function checkCodegen(platform: string): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'dutymark-codegen-'));
  runReactNativeScript(
    'scripts/generate-codegen-artifacts.js',
    `--path=${MOBILE_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  );
  const outputPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  rmSync(outputDirectory, { recursive: true });

  const specNames = listCodegenSpecNames();
  const missingNames = specNames.filter(
    (name) => !outputPaths.some((outputPath) => outputPath.includes(name)),
  );
  assert.deepEqual(missingNames, [], `No ${platform} codegen output for: ${missingNames.join()}`);
  console.log(`Codegen generates ${specNames.length} specs for ${platform}.`);
}

function listBundleSources(bundlePath: string): string[] {
  return readJson<{ sources: string[] }>(`${bundlePath}.map`).sources;
}

/** esbuild writes each module's path, relative to backend/, in a comment above its code. */
function listFunctionSources(): string[] {
  const relativePaths = readFileSync(FUNCTIONS_PATH, 'utf8').match(/(?<=^\/\/ )\S+\.ts$/gm) ?? [];
  return relativePaths.map((relativePath) => path.resolve('backend', relativePath));
}

function checkSources(filePath: string, sourcePaths: string[]): void {
  const sources = sourcePaths.map((source) => path.relative('.', source).replaceAll(path.sep, '/'));
  assert.ok(
    sources.some((source) => source.startsWith('packages/domain/')),
    `Found no packages/domain source in ${filePath}; the format of its source paths has changed.`,
  );
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  assert.deepEqual(devSources, [], `${filePath} includes: ${devSources.join()}`);
  console.log(`${filePath} includes no fake or test module.`);
}

function checkValues(filePath: string): void {
  const content = readFileSync(filePath);
  const devValues = DEV_VALUES.filter((value) => content.includes(value));
  assert.deepEqual(devValues, [], `${filePath} contains: ${devValues.join()}`);
  console.log(`${filePath} contains no test login or emulator address.`);
}

checkAutolinking();
PLATFORMS.forEach(checkCodegen);
BUNDLE_PATHS.forEach((bundlePath) => checkSources(bundlePath, listBundleSources(bundlePath)));
checkSources(FUNCTIONS_PATH, listFunctionSources());
// The bytecode omits comments, in which Firebase gives an emulator address as an example.
[...BUNDLE_PATHS.map((bundlePath) => `${bundlePath}.hbc`), FUNCTIONS_PATH].forEach(checkValues);
