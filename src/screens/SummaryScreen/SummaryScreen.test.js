import { screen, within } from '@testing-library/react-native';
import { FIVE_K_RUN, withSilencedConsole } from '../../../dev/testing/appHarness.js';
import {
  getButton,
  pressButton,
  renderApp,
  runAndSettle,
  setUpAppTests,
} from '../../../dev/testing/renderApp.js';
import { listNonEmptyTables } from '../../../dev/testing/sqlJsConnection.js';
import { freeRecapUsed } from '../../redux/entitlementSlice.js';

setUpAppTests();

async function renderSummary(...runs) {
  const app = await renderApp({ runs });
  await pressButton(/^Last run/);
  return app;
}

const getCardRows = (view = screen) =>
  view.getAllByTestId('share-card-row', { includeHiddenElements: true });

describe('the split table', () => {
  test('reads each split in words', async () => {
    await renderSummary(FIVE_K_RUN);
    expect(
      screen.getByLabelText('Kilometre 4, 5 minutes 18 seconds, 18 seconds behind'),
    ).toHaveTextContent('45:18+18 s');
  });

  test('labels a partial split with its length', async () => {
    await renderSummary({ ...FIVE_K_RUN, partialSplit: { distanceM: 420, seconds: 125 } });
    expect(screen.getByLabelText(/^Last 0.42 kilometres/)).toHaveTextContent('0.422:05−1 s');
  });

  test('shows a remainder under 50 m as a footnote', async () => {
    await renderSummary({ ...FIVE_K_RUN, partialSplit: { distanceM: 12, seconds: 4 } });
    expect(screen.getAllByRole('listitem')).toHaveLength(5);
    expect(screen.getByText('Plus 12 m in 4 s')).toBeVisible();
  });

  test('explains a run without splits', async () => {
    await renderSummary({ ...FIVE_K_RUN, splitSeconds: [] });
    expect(screen.getByText('This run was too short for a split.')).toBeVisible();
  });
});

describe('sharing', () => {
  test('acceptance check 11: Share opens the sheet with a card of five split rows', async () => {
    const app = await renderSummary({ ...FIVE_K_RUN, partialSplit: { distanceM: 10, seconds: 3 } });
    await pressButton('Share');
    const [[cardRef]] = app.sharing.shareView.mock.calls;
    const card = screen.getByTestId(cardRef.current.props.testID, { includeHiddenElements: true });
    expect(getCardRows(within(card))).toHaveLength(5);
  });

  test.each([1, 5, 22, 43, 101])('the card of %i splits shows each of them', async (splitCount) => {
    await renderSummary({ ...FIVE_K_RUN, splitSeconds: Array(splitCount).fill(299) });
    const rows = getCardRows();
    expect(rows).toHaveLength(splitCount);
    rows.forEach((row, index) => expect(row).toHaveTextContent(`${index + 1}4:59`));
  });

  test('a share increments shareCount', async () => {
    const app = await renderSummary(FIVE_K_RUN);
    await pressButton('Share');
    expect((await app.database.getFinishedRun('run-1')).shareCount).toBe(1);
  });

  test('a failed share shows a toast and is not counted', async () => {
    const app = await renderSummary(FIVE_K_RUN);
    app.sharing.shareView.mockRejectedValue(new Error('capture failed'));
    await withSilencedConsole('warn', () => pressButton('Share'));
    expect(screen.getByText(/Couldn't make the image/)).toBeOnTheScreen();
    expect((await app.database.getFinishedRun('run-1')).shareCount).toBe(0);
  });
});

describe('the recap', () => {
  test('acceptance check 8: the third free recap shows, and the next run leads to the Paywall', async () => {
    const app = await renderApp({ runs: [FIVE_K_RUN, FIVE_K_RUN] });
    await runAndSettle(() => [freeRecapUsed(), freeRecapUsed()].forEach(app.dispatch));
    await pressButton('History');
    await pressButton(/30 December/);
    await pressButton('Recap');
    expect(screen.getByText('Kilometre 4 decided it')).toBeVisible();
    await pressButton('Back');
    await pressButton(/31 December/);
    await pressButton('Recap');
    expect(getButton('Start 7-day free trial')).toBeVisible();
  });

  test('acceptance check 9: offline, Recap shows an error and the count stays at 0', async () => {
    const app = await renderSummary(FIVE_K_RUN);
    app.recap.setMode('error');
    await pressButton('Recap');
    expect(screen.getByText('Recap needs a connection')).toBeVisible();
    expect(app.getState().entitlement.freeRecapsUsed).toBe(0);
  });

  test('marks the decisive kilometre in the table', async () => {
    await renderSummary(FIVE_K_RUN);
    await pressButton('Recap');
    expect(screen.getByLabelText(/^Kilometre 4, .*decided the run$/)).toBeVisible();
  });

  test('says what is sent before it is requested', async () => {
    await renderSummary(FIVE_K_RUN);
    expect(screen.getByText(/^Sends your splits/)).toBeVisible();
  });
});

test('Delete removes the run with its recap and returns to Home', async () => {
  const app = await renderSummary(FIVE_K_RUN);
  await pressButton('Recap');
  await pressButton('Delete run');
  await pressButton('Delete');
  expect(screen.getByText('Your first run')).toBeVisible();
  expect(await listNonEmptyTables(app.connection)).toEqual(['goals']);
});
