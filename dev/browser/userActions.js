const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem'];

// A covered screen of a stack or tab navigator stays in the DOM under `aria-hidden`.
const EXPOSED_SELECTOR = ':not([aria-hidden="true"], [aria-hidden="true"] *):visible';

/** Creates the actions of a user on `page`. A string matches exactly, or else as a substring. */
export const createUserActions = page => {
  const filterExposed = locator => locator.and(page.locator(EXPOSED_SELECTOR));
  const combineLocators = locators => locators.reduce((union, locator) => union.or(locator));

  /** Waits for any of `locators`, then returns the matches of the first one that has some. */
  const findPreferred = async locators => {
    const exposedLocators = locators.map(filterExposed);
    await combineLocators(exposedLocators).first().waitFor();
    for (const locator of exposedLocators) {
      if ((await locator.count()) > 0) {
        return locator;
      }
    }
    return combineLocators(exposedLocators);
  };

  // Only the topmost open sheet or dialog takes input.
  const getScope = async () => {
    const modal = page.locator('[aria-modal="true"]:visible').last();
    return (await modal.count()) > 0 ? modal : page;
  };

  /** Waits for `createLocators(page)`, and prefers the matches inside the topmost modal. */
  const findElement = async createLocators => {
    const pageMatches = await findPreferred(createLocators(page));
    const modalLocators = createLocators(await getScope());
    const hasModalMatch = (await filterExposed(combineLocators(modalLocators)).count()) > 0;
    return (hasModalMatch ? await findPreferred(modalLocators) : pageMatches).first();
  };

  const getByControlName = (scope, name, exact) =>
    combineLocators(CONTROL_ROLES.map(role => scope.getByRole(role, { name, exact })));

  const findText = (text, options) => filterExposed(page.getByText(text, options));

  return {
    findText,
    async press(name) {
      const element = await findElement(scope => [
        getByControlName(scope, name, true),
        scope.getByText(name, { exact: true }),
        getByControlName(scope, name, false),
        scope.getByText(name),
      ]);
      await element.click();
    },
    async fill(label, text) {
      const element = await findElement(scope =>
        [true, false].flatMap(exact =>
          [scope.getByLabel(label, { exact }), scope.getByPlaceholder(label, { exact })].map(
            locator => locator.and(page.locator('input, textarea'))
          )
        )
      );
      // Unlike a click, `fill` does not wait for a closing sheet, whose focus trap would take the text.
      await element.click({ trial: true });
      await element.fill(text);
    },
    waitForText: (text, options) => findText(text).first().waitFor(options),
  };
};
