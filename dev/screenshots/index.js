import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { DEFAULT_SIZE, SCREENS_BY_SIZE } from '../browser/device';
import { startBrowserHarness } from '../browser/harness';
import { runWithCleanup } from '../runWithCleanup';
import { PROJECT_DIRECTORY } from '../server/environment';
import { capturePage } from './capture';
import { loadScenes } from './loadScenes';
import { createSceneStarter } from './sceneStarter';

const MAX_ERROR_LENGTH = 700;
const MAX_LOG_LENGTH = 2500;

const parseOptions = () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { size: { type: 'string', default: DEFAULT_SIZE }, language: { type: 'string' } },
  });
  if (!(values.size in SCREENS_BY_SIZE)) {
    const sizes = Object.keys(SCREENS_BY_SIZE).join(', ');
    throw new Error(`--size must be one of ${sizes}, but is "${values.size}"`);
  }
  return { ...values, filters: positionals };
};

/** Runs `scene` and saves its pictures. Returns the messages of its failure and console errors. */
const runScene = async (scene, startScene, { outputDirectory, language }) => {
  const getFilePath = suffix =>
    path.join(outputDirectory, `${[scene.id, suffix, language].filter(Boolean).join('-')}.png`);
  fs.rmSync(getFilePath('FAILED'), { force: true });

  const { device, waitUntilReady, ...sceneData } = await startScene(scene);
  const capture = suffix => capturePage(device.page, getFilePath(suffix), language);
  try {
    await waitUntilReady();
    await scene.run?.({ ...device, ...sceneData, capture });
    await capture();
    return device.errors;
  } catch (error) {
    await device.page.screenshot({ path: getFilePath('FAILED') });
    return [`${error.message}\nSee ${getFilePath('FAILED')}`, ...device.errors];
  } finally {
    await device.close();
  }
};

const writeScreenshots = async addCleanup => {
  const { size, language, filters } = parseOptions();
  const scenes = loadScenes(filters);
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build/screenshots', size);
  fs.mkdirSync(outputDirectory, { recursive: true });

  const harness = await startBrowserHarness(addCleanup);
  const startScene = createSceneStarter(harness, size);
  let failureCount = 0;
  for (const scene of scenes) {
    const errors = await runScene(scene, startScene, { outputDirectory, language }).catch(error => [
      error.stack,
    ]);
    console.log(`${errors.length === 0 ? 'ok    ' : 'FAILED'} ${scene.id}`);
    new Set(errors).forEach(text => console.log(`       ${text.slice(0, MAX_ERROR_LENGTH)}`));
    failureCount += Number(errors.length > 0);
  }

  if (failureCount > 0 && harness.server.getOutput()) {
    console.log(`End of the server's log:\n${harness.server.getOutput().slice(-MAX_LOG_LENGTH)}`);
  }
  console.log(`${scenes.length} scenes, ${failureCount} failed. Pictures: ${outputDirectory}`);
  return failureCount === 0 ? 0 : 1;
};

runWithCleanup(writeScreenshots);
