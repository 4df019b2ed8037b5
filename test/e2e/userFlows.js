/** Waits until each label of `valuesByLabel` is displayed directly before or after its value. */
export const waitForFigures = async ({ findText }, valuesByLabel) => {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const valuePattern = JSON.stringify(value);
    await findText(label, { exact: true })
      .locator(`xpath=(preceding-sibling::*[1] | following-sibling::*[1])[. = ${valuePattern}]`)
      .first()
      .waitFor();
  }
};

export const signUp = async ({ press, fill }, { name, login, inviteCode = '' }) => {
  await press('Create account');
  await fill('Your name', name);
  await fill('Mobile number or e-mail', login);
  await fill('Password', 'test-password');
  await fill('Invite code', inviteCode);
  await press('Sign up');
};

const getRouteKey = page => page.evaluate(() => window.preview.navigationRef.getCurrentRoute().key);

const getStackDepth = page =>
  page.evaluate(() => window.preview.navigationRef.getRootState().routes.length);

/** Presses Back until the tab bar is displayed. */
export const returnToTabs = async ({ page, press }) => {
  while ((await getStackDepth(page)) > 1) {
    const routeKey = await getRouteKey(page);
    await press('Back');
    await page.waitForFunction(
      key => window.preview.navigationRef.getCurrentRoute().key !== key,
      routeKey
    );
  }
};

export const openMenuItem = async (device, title) => {
  await returnToTabs(device);
  await device.press('Menu');
  await device.press(title);
};

export const addCartItem = async ({ fill, press, waitForText }, name, packCount) => {
  await fill('Name, batch or maker', name);
  await waitForText(`Add “${name}” to stock`);
  await press(new RegExp(`^${name}`));
  for (let count = 1; count < packCount; count += 1) {
    await press(`Increase Quantity of ${name}`);
  }
};

export const closeDay = async ({ press, fill }, { openingCash, countedCash }) => {
  await press('Count the cash');
  await fill('Opening cash', openingCash);
  await fill('Counted cash', countedCash);
  await press('Close the day');
};
