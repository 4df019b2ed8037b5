/**
 * Runs the phone checks that need no Android SDK or Xcode: autolinking, codegen, and for each
 * platform a release bundle compiled to Hermes bytecode. Output goes to build/phone/.
 */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/phone');
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'test'];
// These bundles are never installed, so the address only has to pass the HTTPS check.
const API_URL = 'https://api.dawabahi.invalid';
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const getPackagePath = relativePath => path.join(PROJECT_ROOT, 'node_modules', relativePath);

/** Returns the program's standard output; throws if it exits with a non-zero status. */
const runProgram = (program, programArguments) =>
  execFileSync(program, programArguments, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, DAWABAHI_API_URL: API_URL },
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });

const runReactNativeScript = (script, scriptArguments) =>
  runProgram(process.execPath, [getPackagePath(`react-native/${script}`), ...scriptArguments]);

const checkAutolinking = () => {
  const configJson = runReactNativeScript('cli.js', ['config']);
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, 'autolinking.json'), configJson);
  const { project, dependencies } = JSON.parse(configJson);
  for (const platform of PLATFORMS) {
    if (!project[platform]) {
      throw new Error(`react-native config found no ${platform} project.`);
    }
  }
  console.log(`Autolinking: ${Object.keys(dependencies).length} native packages`);
};

const checkCodegen = platform => {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(OUTPUT_DIRECTORY, platform, 'codegen')}`,
  ]);
  console.log(`Codegen: ${platform}`);
};

const isDevelopmentModule = modulePath =>
  DEVELOPMENT_DIRECTORIES.includes(modulePath.split(path.sep)[0]) ||
  modulePath.endsWith('.test.js');

const checkBundledModules = sourceMapPath => {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const modulePaths = sources.map(source => path.relative(PROJECT_ROOT, source));
  if (!modulePaths.includes('index.js')) {
    throw new Error(`${sourceMapPath} does not list index.js, so its paths cannot be checked.`);
  }
  const developmentModules = modulePaths.filter(isDevelopmentModule);
  if (developmentModules.length > 0) {
    throw new Error(`${sourceMapPath} lists development modules: ${developmentModules.join(', ')}`);
  }
};

const checkReleaseBundle = platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNativeScript('cli.js', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also leave minification to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
  checkBundledModules(sourceMapPath);

  const hermesc = getPackagePath(`hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`);
  runProgram(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  const megabytes = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`Release bundle: ${platform}, ${megabytes} MB of bytecode`);
};

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
for (const platform of PLATFORMS) {
  fs.mkdirSync(path.join(OUTPUT_DIRECTORY, platform), { recursive: true });
}
checkAutolinking();
PLATFORMS.forEach(checkCodegen);
PLATFORMS.forEach(checkReleaseBundle);
