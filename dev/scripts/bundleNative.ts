/** Bundles the phone app with Metro and compiles each bundle to Hermes bytecode, as a release build does. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const reactNativeManifestPath = createRequire(import.meta.url).resolve('react-native/package.json');
const cliPath = path.join(reactNativeManifestPath, '../cli.js');
const compilerManifestPath = createRequire(reactNativeManifestPath).resolve('hermes-compiler/package.json');
const hermescPath = path.join(compilerManifestPath, '../hermesc', HERMESC_PATHS[process.platform] ?? '');

for (const platform of ['android', 'ios']) {
  const outputDirectory = path.resolve('dist/native', platform);
  const bundlePath = path.join(outputDirectory, 'main.js');
  const bytecodePath = path.join(outputDirectory, 'main.hbc');
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync(
    process.execPath,
    [
      cliPath,
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    // These bundles are never installed, so a reserved host name serves when none is set.
    { cwd: 'app', stdio: 'inherit', env: { TUITION_SERVER_HOST: 'tuition.invalid', ...process.env } },
  );
  execFileSync(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  console.log(`${platform}: ${Math.round(statSync(bytecodePath).size / 1024)} KB of Hermes bytecode`);
}
