import { createUserActions } from './userActions';

const ACTION_TIMEOUT_MS = 30_000;
const LOAD_TIMEOUT_MS = 60_000;

/** Screen sizes in points, with the status bar and home bar of a typical device of that size. */
export const SCREENS_BY_SIZE = {
  '390x844': { width: 390, height: 844, scale: 2, insets: { top: 47, bottom: 34 } },
  '360x640': { width: 360, height: 640, scale: 2, insets: { top: 24 } },
  '1024x768': { width: 1024, height: 768, scale: 1, insets: { top: 24, bottom: 20 } },
};
export const DEFAULT_SIZE = '390x844';

// Chromium logs every refused request and closed socket, which the app handles.
const IGNORED_MESSAGE_PATTERNS = [/^Failed to load resource/, /^WebSocket connection to/];

const collectErrors = page => {
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    const text = message.text();
    if (message.type() === 'error' && !IGNORED_MESSAGE_PATTERNS.some(item => item.test(text))) {
      errors.push(text);
    }
  });
  return errors;
};

// These two predicates run in the page.
const isOnRoute = routeName => {
  const navigationRef = window.preview?.navigationRef;
  return navigationRef?.isReady() && navigationRef.getCurrentRoute()?.name === routeName;
};

const isSynchronized = () => {
  const { syncStatus } = window.preview.runtime.reduxStore.getState();
  return !syncStatus.isSyncing && syncStatus.unsentCount === 0 && !syncStatus.errorCode;
};

const createRemoteControls = page => ({
  getState: () => page.evaluate(() => window.preview.controls.getState()),
  update: changes => page.evaluate(value => window.preview.controls.update(value), changes),
});

/**
 * Opens the preview in a new browser profile.
 *
 * @param {{size?: string, controls?: object, storageEntries?: Array<[string, string]>}} options
 *   `controls` is the stand-ins' initial state; `storageEntries` fills localStorage beforehand.
 */
export const openBrowserDevice = async (browser, previewUrl, options = {}) => {
  const { size = DEFAULT_SIZE, controls = {}, storageEntries = [] } = options;
  const { width, height, scale, insets } = SCREENS_BY_SIZE[size];
  const profile = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: scale,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    storageState: {
      cookies: [],
      origins: [
        {
          origin: previewUrl,
          localStorage: storageEntries.map(([name, value]) => ({ name, value })),
        },
      ],
    },
  });
  profile.setDefaultTimeout(ACTION_TIMEOUT_MS);
  profile.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  await profile.addInitScript(value => Object.assign(window, { initialControls: value }), controls);

  const page = await profile.newPage();
  const errors = collectErrors(page);
  const devTools = await profile.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  const pageErrorPromise = new Promise(resolve => page.once('pageerror', resolve));
  await page.goto(previewUrl);

  const waitForPreview = async (predicate, argument) => {
    const result = await Promise.race([
      page.waitForFunction(predicate, argument, { timeout: LOAD_TIMEOUT_MS }).catch(error => error),
      pageErrorPromise,
    ]);
    if (result instanceof Error) {
      const status = await page.evaluate(
        () => window.preview?.runtime.reduxStore.getState().syncStatus
      );
      throw new Error(
        `${predicate.name}(${argument ?? ''}) failed: ${result.message} syncStatus=${JSON.stringify(status)}`
      );
    }
  };

  return {
    ...createUserActions(page),
    page,
    errors,
    controls: createRemoteControls(page),
    navigate: (routeName, params) =>
      page.evaluate(args => window.preview.navigationRef.navigate(...args), [routeName, params]),
    waitForRoute: routeName => waitForPreview(isOnRoute, routeName),
    /** Waits until the server has every change of this device and no sync is running. */
    waitForSync: () => waitForPreview(isSynchronized),
    close: () => profile.close(),
  };
};
