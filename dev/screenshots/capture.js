const IDLE_PERIOD_MS = 300;
const IDLE_TIMEOUT_MS = 3000;

/** Resolves once the DOM has been unchanged for `idlePeriodMs`, or after `timeoutMs`. */
const waitForIdleDom = ({ idlePeriodMs, timeoutMs }) =>
  new Promise(resolve => {
    let idleTimer = setTimeout(resolve, idlePeriodMs);
    const observer = new MutationObserver(() => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(resolve, idlePeriodMs);
    });
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    setTimeout(() => {
      observer.disconnect();
      resolve();
    }, timeoutMs);
  });

const changeLanguage = (page, language) =>
  page.evaluate(async nextLanguage => {
    const { i18next } = window.preview;
    const previousLanguage = i18next.language;
    if (nextLanguage !== previousLanguage) {
      await i18next.changeLanguage(nextLanguage);
    }
    return previousLanguage;
  }, language);

/** Saves a picture of `page` once it is idle. `language`, if given, applies to the picture only. */
export const capturePage = async (page, filePath, language) => {
  const previousLanguage = language && (await changeLanguage(page, language));
  await page.evaluate(waitForIdleDom, { idlePeriodMs: IDLE_PERIOD_MS, timeoutMs: IDLE_TIMEOUT_MS });
  await page.screenshot({ path: filePath });
  if (previousLanguage) {
    await changeLanguage(page, previousLanguage);
  }
};
