import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { pick } from 'es-toolkit';
import { context, type BuildContext } from 'esbuild';

import backendPackage from '../package.json';

const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

/**
 * Writes a Cloud Functions source directory from the default export of `entryPoint`.
 * The caller watches or disposes of the returned context.
 */
export async function bundleFunctions(
  entryPoint: string,
  outputDirectory: string,
): Promise<BuildContext> {
  const manifest = {
    name: 'dutymark-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: pick(backendPackage.dependencies, EXTERNAL_PACKAGES),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));

  const buildContext = await context({
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, manifest.main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
    // Firebase names each function after its top-level export.
    footer: { js: 'module.exports = module.exports.default;' },
  });
  await buildContext.rebuild();
  return buildContext;
}
