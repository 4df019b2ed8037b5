import fs from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    if (!fs.existsSync(CHROMIUM_PATH)) {
      throw new Error(`Chromium is missing at CHROMIUM_PATH=${CHROMIUM_PATH}`);
    }
    return CHROMIUM_PATH;
  }
  const executablePath = PATH.split(path.delimiter)
    .flatMap(directory => PROGRAM_NAMES.map(name => path.join(directory, name)))
    .find(candidatePath => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      `None of ${PROGRAM_NAMES.join(', ')} is on PATH=${PATH}. Install Chromium or set CHROMIUM_PATH.`
    );
  }
  return executablePath;
};

export const launchChromium = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    // `runWithCleanup` handles signals, so that the server and its database are removed too.
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
