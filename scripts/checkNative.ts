// Runs the steps of a release build that need neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, relative, sep } from 'node:path';
import { dependencies } from '../package.json';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const CLI_PATH = 'node_modules/react-native/cli.js';
const CODEGEN_PATH = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};
const DEVELOPMENT_DIRECTORIES = ['benchmarks', 'dev', 'scripts', 'test'];

interface CliConfig {
  dependencies: Partial<Record<string, { platforms: Record<Platform, object | null> }>>;
}

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Returns stdout. On a non-zero exit code it throws an error that contains the output. */
function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity });
}

function assertEmpty(names: string[], message: string): void {
  if (names.length > 0) {
    throw new Error(`${message}: ${names.join(', ')}`);
  }
}

function listNativePackages(): string[] {
  return Object.keys(dependencies).filter(name => existsSync(`node_modules/${name}/android`));
}

function checkAutolinking(platform: Platform): void {
  const config: CliConfig = JSON.parse(
    runCommand(process.execPath, [CLI_PATH, 'config', '--platform', platform]),
  );
  const packageNames = listNativePackages();
  assertEmpty(
    packageNames.filter(name => !config.dependencies[name]?.platforms[platform]),
    `Packages are not autolinked for ${platform}`,
  );
  console.log(`${platform}: ${packageNames.length} native packages are autolinked`);
}

function checkCodegen(platform: Platform, outputDirectory: string): void {
  const codegenDirectory = join(outputDirectory, `${platform}-codegen`);
  runCommand(process.execPath, [
    CODEGEN_PATH,
    `--path=${process.cwd()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
    // Otherwise React Native's own specs are generated inside node_modules.
    '--forceOutputPath',
  ]);
  const generatedNames = readdirSync(codegenDirectory, { recursive: true, encoding: 'utf8' }).map(
    path => basename(path, '.h'),
  );
  const specNames = listNativePackages().flatMap(
    name =>
      readJson<{ codegenConfig?: { name: string } }>(`node_modules/${name}/package.json`)
        .codegenConfig?.name ?? [],
  );
  assertEmpty(
    specNames.filter(name => !generatedNames.includes(name)),
    `Codegen output is missing for ${platform}`,
  );
  console.log(`${platform}: codegen generated ${specNames.length} specs`);
}

function checkBundle(platform: Platform, bundlePath: string): void {
  const sourceMapPath = `${bundlePath}.map`;
  runCommand(process.execPath, [
    CLI_PATH,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    // Gradle and Xcode pass these two when the bundle is compiled by Hermes.
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources } = readJson<{ sources: string[] }>(sourceMapPath);
  assertEmpty(
    sources.filter(path => DEVELOPMENT_DIRECTORIES.includes(relative('.', path).split(sep)[0])),
    `The ${platform} bundle contains development files`,
  );
  console.log(`${platform}: the bundle has ${sources.length} modules and no development file`);
}

function checkBytecode(platform: Platform, bundlePath: string): void {
  const compilerPath = HERMES_COMPILER_PATHS[process.platform];
  if (!compilerPath) {
    throw new Error(`hermes-compiler has no executable: process.platform=${process.platform}`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  console.log(`${platform}: the Hermes bytecode has ${statSync(bytecodePath).size} bytes`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'davit-native-'));
try {
  for (const platform of PLATFORMS) {
    const bundlePath = join(outputDirectory, `${platform}.js`);
    checkAutolinking(platform);
    checkCodegen(platform, outputDirectory);
    checkBundle(platform, bundlePath);
    checkBytecode(platform, bundlePath);
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
