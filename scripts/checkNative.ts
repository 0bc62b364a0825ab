/** Checks as much of the phone builds as is possible without Xcode or the Android SDK. */
import assert from 'node:assert/strict';
import {execFileSync, spawnSync} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

import {codegenConfig, dependencies} from '../package.json';

type Platform = 'ios' | 'android';

interface AutolinkingConfig {
  dependencies: Partial<Record<string, {platforms: Record<Platform, unknown>}>>;
}

const PLATFORMS: Platform[] = ['ios', 'android'];
const ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT, 'build/native');
const REACT_NATIVE_CLI = path.join(ROOT, 'node_modules/react-native/cli.js');

/** The bundles are inspected and never run, so any valid address serves. */
const API_URL = 'https://localhost/check-native';

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** The file in which codegen declares the billing module's methods. */
const GENERATED_SPECS: Record<Platform, string> = {
  ios: `${codegenConfig.name}.h`,
  android: 'NativeStoreBillingSpec.java',
};

const BILLING_MODULES: Record<Platform, string> = {
  ios: 'ios/Troyline/Billing/RCTNativeStoreBilling.mm',
  android:
    'android/app/src/main/java/com/troyline/app/billing/StoreBillingModule.kt',
};

/** Captures a method's name in a generated spec. */
const METHOD_PATTERNS: Record<Platform, RegExp> = {
  ios: /^- \(void\)(?!emit|setEventEmitter)(\w+)/gm,
  android: /public abstract void (\w+)/g,
};

const METHOD_PREFIXES: Record<Platform, string> = {
  ios: '- (void)',
  android: 'override fun ',
};

function runCli(args: string[]): string {
  const {status, stdout} = spawnSync(
    process.execPath,
    [REACT_NATIVE_CLI, ...args],
    {
      cwd: ROOT,
      env: {...process.env, TROYLINE_API_URL: API_URL},
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  assert(status === 0, `react-native ${args[0]} failed:\n${stdout}`);
  return stdout;
}

function readGeneratedFile(directory: string, name: string): string {
  const file = readdirSync(directory, {recursive: true, encoding: 'utf8'}).find(
    entry => path.basename(entry) === name,
  );
  assert(file, `Codegen wrote no ${name} in ${directory}.`);
  return readFileSync(path.join(directory, file), 'utf8');
}

function checkAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(runCli(['config']));
  const nativeLibraries = Object.keys(dependencies).filter(name =>
    readdirSync(path.join(ROOT, 'node_modules', name)).some(file =>
      file.endsWith('.podspec'),
    ),
  );
  const expectedNames = nativeLibraries.filter(name => name !== 'react-native');
  for (const name of expectedNames) {
    for (const platform of PLATFORMS) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}.`,
      );
    }
  }
  console.log(`Autolinking: ${expectedNames.length} libraries`);
}

function checkCodegen(platform: Platform): void {
  const directory = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  runCli(['codegen', '--platform', platform, '--outputPath', directory]);

  const spec = readGeneratedFile(directory, GENERATED_SPECS[platform]);
  const methods = [...spec.matchAll(METHOD_PATTERNS[platform])];
  assert(methods.length > 0, `${GENERATED_SPECS[platform]} has no method.`);

  const modulePath = BILLING_MODULES[platform];
  const source = readFileSync(path.join(ROOT, modulePath), 'utf8');
  for (const [, name] of methods) {
    assert(
      source.includes(METHOD_PREFIXES[platform] + name),
      `${modulePath} does not implement ${name}.`,
    );
  }
  if (platform === 'ios') {
    const providers = readGeneratedFile(directory, 'RCTModuleProviders.mm');
    assert(
      providers.includes('@"RCTNativeStoreBilling"'),
      'codegenConfig.ios.modulesProvider does not register RCTNativeStoreBilling.',
    );
  }
  console.log(`Codegen (${platform}): ${methods.length} billing methods`);
}

function checkReleaseBundle(platform: Platform): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const options = {
    platform,
    dev: 'false',
    // Xcode and Gradle also give Hermes an unminified bundle.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': path.join(OUTPUT_DIRECTORY, `assets-${platform}`),
    'max-workers': '2',
  };
  runCli([
    'bundle',
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  ]);

  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const modules = sources.map(source => path.relative(ROOT, source));
  assert(modules.includes('App.tsx'), 'The source map does not list App.tsx.');
  const devModules = modules.filter(file => file.startsWith(`dev${path.sep}`));
  assert(
    devModules.length === 0,
    `The ${platform} release bundle contains ${devModules.join(', ')}.`,
  );
  assert(
    readFileSync(bundlePath, 'utf8').includes(API_URL),
    `The ${platform} release bundle does not contain TROYLINE_API_URL.`,
  );
  console.log(
    `Release bundle (${platform}): ${modules.length} modules, none from dev/`,
  );
  return bundlePath;
}

function checkBytecode(platform: Platform, bundlePath: string): void {
  const compiler = path.join(
    ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMES_COMPILERS[process.platform] ?? 'linux64-bin/hermesc',
  );
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    compiler,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`Hermes bytecode (${platform}): ${megabytes} MB`);
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
checkAutolinking();
for (const platform of PLATFORMS) {
  checkCodegen(platform);
  checkBytecode(platform, checkReleaseBundle(platform));
}
