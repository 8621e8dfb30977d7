// The first page load waits for Metro to build the bundle.
const LOAD_TIMEOUT_MS = 300000;
const ACTION_TIMEOUT_MS = 60000;
const FINISH_HOLD_MS = 1600;

/** Opens the preview with empty storage and returns the actions of a runner and a developer. */
export async function openApp(browser, url, contextOptions) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    ...contextOptions,
  });
  const page = await context.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const consoleErrors = [];
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
  page.on('pageerror', (error) => consoleErrors.push(error.message));

  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });
  const pressButton = (name) => getByRole('button', name).click();
  const waitForText = (text) => page.getByText(text).filter({ visible: true }).first().waitFor();

  async function withDevPanel(action) {
    await pressButton('Open dev panel');
    const result = await action();
    await pressButton('Close dev panel');
    return result;
  }

  /** Each step is "Group: Label", such as "Runner: Faster". */
  const pressDevControls = (...steps) =>
    withDevPanel(async () => {
      for (const [title, label] of steps.map((step) => step.split(': '))) {
        const group = getByRole('group', title);
        await group.getByRole('button', { name: label, exact: true }).click();
        await group
          .locator('[aria-busy="true"]')
          .waitFor({ state: 'detached', timeout: LOAD_TIMEOUT_MS });
      }
    });

  async function swipeLeft(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    await page.mouse.move(x + width * 0.8, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width * 0.3, y + height / 2, { steps: 12 });
    await page.mouse.up();
  }

  async function completeOnboarding() {
    for (const name of ['Next', 'Next', 'Set up location', 'Continue']) await pressButton(name);
  }

  /** `distance` is a preset's name or a number of kilometres, and `time` is h:mm:ss. */
  async function enterGoal(distance, time) {
    if (typeof distance === 'string') await getByRole('radio', distance).click();
    else await getByRole('textbox', 'Other distance in kilometres').fill(String(distance));
    await getByRole('textbox', 'hours').fill(time);
  }

  async function setGoal(distance, time) {
    await page.getByRole('button', { name: /^(Set a|Edit) goal$/ }).click();
    await enterGoal(distance, time);
    await pressButton('Save');
  }

  await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
  await getByRole('button', 'Next').waitFor({ timeout: LOAD_TIMEOUT_MS });
  return {
    page,
    consoleErrors,
    getByRole,
    pressButton,
    waitForText,
    pressDevControls,
    swipeLeft,
    completeOnboarding,
    enterGoal,
    setGoal,
    holdFinish: () => getByRole('button', 'Finish run').click({ delay: FINISH_HOLD_MS }),
    openLastRun: () => pressButton(/^Last run/),
    getSpokenTexts: () =>
      withDevPanel(async () =>
        (await page.getByRole('log').getByRole('listitem').allInnerTexts()).reverse(),
      ),
    close: () => context.close(),
  };
}
