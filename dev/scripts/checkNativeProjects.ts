/** Runs the two steps of a phone build that need only Node, and checks that they cover every native library. */
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

type Platform = 'android' | 'ios';

interface Manifest {
  dependencies?: Record<string, string>;
  peerDependencies?: Record<string, string>;
  peerDependenciesMeta?: Record<string, { optional?: boolean }>;
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> } | undefined>;
}

/** `app/react-native.config.js` gives the reason. */
const ANDROID_ONLY_LIBRARIES = ['react-native-vision-camera-barcode-scanner'];

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Manifest;
}

function runReactNativeScript(scriptPath: string, scriptArguments: string[]): string {
  const absolutePath = path.resolve('node_modules/react-native', scriptPath);
  return execFileSync(process.execPath, [absolutePath, ...scriptArguments], { cwd: 'app', encoding: 'utf8' });
}

function hasNativeCode(name: string): boolean {
  return existsSync(`node_modules/${name}/android`);
}

function listRequiredPeers(name: string): string[] {
  const { peerDependencies = {}, peerDependenciesMeta } = readManifest(`node_modules/${name}`);
  return Object.keys(peerDependencies).filter((peer) => !peerDependenciesMeta?.[peer]?.optional);
}

/** Includes peers, which npm installs but which are linked only when the app lists them itself. */
function listNativeLibraries(platform: Platform): string[] {
  const directNames = Object.keys(readManifest('app').dependencies ?? {}).filter((name) =>
    name.includes('react-native'),
  );
  return [...new Set([...directNames, ...directNames.flatMap(listRequiredPeers)])]
    .filter(hasNativeCode)
    .filter((name) => platform === 'android' || !ANDROID_ONLY_LIBRARIES.includes(name));
}

function listGeneratedFileNames(platform: Platform): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tuition-codegen-'));
  try {
    runReactNativeScript('scripts/generate-codegen-artifacts.js', [
      `--path=${path.resolve('app')}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
    ]);
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).map(
      (file) => path.parse(file).name,
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

const { dependencies } = JSON.parse(runReactNativeScript('cli.js', ['config'])) as AutolinkingConfig;
const problems: string[] = [];

for (const platform of ['android', 'ios'] as const) {
  const libraries = listNativeLibraries(platform);
  const generatedNames = listGeneratedFileNames(platform);
  for (const name of libraries) {
    if (!dependencies[name]?.platforms[platform]) problems.push(`${name} is not autolinked on ${platform}`);
    const spec = readManifest(`node_modules/${name}`).codegenConfig;
    if (spec && !spec.includesGeneratedCode && !generatedNames.includes(spec.name))
      problems.push(`Codegen wrote no ${spec.name} for ${name} on ${platform}`);
  }
  console.log(`${platform}: checked autolinking and codegen of ${libraries.length} libraries`);
}

if (problems.length > 0) throw new Error(problems.join('\n'));
