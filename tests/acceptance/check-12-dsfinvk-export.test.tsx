import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { toIsoDate } from '@/domain/dates';
import { openExports, pressButton, seedClosedDay } from '@/tests/support/exports-screen';
import { startAppTestBackend } from '@/tests/support/render-app';
import type { TestBackend } from '@/tests/support/test-backend';

const { readZip, readCsvRows } = globalThis.requireNodeModule('dev/sample-exports/read-exports.ts');
const { downloadExport } = globalThis.requireNodeModule('dev/seed/trading.ts');

let backend: TestBackend;

beforeAll(async () => {
  backend = await startAppTestBackend();
  await seedClosedDay(backend);
});

afterAll(() => backend.stop());

describe('check 12: DSFinV-K export', () => {
  it('reaches done, downloads as a ZIP and is retained for 10 years', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const year = Number(toIsoDate(Date.now(), 'Europe/Berlin').slice(0, 4));
    await openExports(backend);

    await pressButton('New export');
    await userEvent.press(await screen.findByText('All receipts and closings'));
    await pressButton('Start export');
    // The day's automatic export has its closing after the date.
    await pressButton(new RegExp(`^Download: DSFinV-K, .*${year}$`));
    await waitFor(() => expect(openUrl).toHaveBeenCalled());

    const files = await readZip(await downloadExport({ fileUrl: openUrl.mock.calls[0][0] }));
    expect(readCsvRows(files, 'cashpointclosing')).toMatchObject([{ Z_NR: '1' }]);
    expect(
      screen.getByText(new RegExp(`${year} Kept until 31 Dec ${year + 10}`)),
    ).toBeOnTheScreen();
  });
});
