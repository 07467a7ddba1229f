import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import type { ApiDevice } from '@/dev/backend/api-device';
import { createGrant } from '@/dev/seed/advisor';
import { getAccountingEndpoint } from '@/domain/api/accounting';
import { listExportsEndpoint } from '@/domain/api/exports';
import { openExports, pressButton, seedClosedDay } from '@/tests/support/exports-screen';
import { renderSignedInApp, startAppTestBackend } from '@/tests/support/render-app';
import type { TestBackend } from '@/tests/support/test-backend';
import { waitUntil } from '@/tests/support/wait-until';

let backend: TestBackend;
let device: ApiDevice;

const listJobs = async () => (await device.call(listExportsEndpoint, { query: {} })).jobs;

async function openSection(title: string): Promise<void> {
  await openExports(backend);
  await userEvent.press(await screen.findByText(title));
}

beforeAll(async () => {
  backend = await startAppTestBackend();
  device = await seedClosedDay(backend);
  await waitUntil(async () => (await listJobs()).every(({ state }) => state === 'done'));
});

afterEach(() => backend.fiscal.setFaults({ isUnreachable: false }));
afterAll(() => backend.stop());

describe('Exports & Archive', () => {
  it('is hidden without the right export', async () => {
    await renderSignedInApp(backend, { role: 'supervisor' });
    await userEvent.press(await screen.findByText('More'));

    await screen.findByText('Switch account');

    expect(screen.queryByText('Exports & Archive')).toBeNull();
  });

  it('says that a period has no closed day', async () => {
    await openSection('New export');

    await pressButton('Last year');
    await pressButton('Start export');

    expect(await screen.findByText(/^No day in this range is closed yet/)).toBeOnTheScreen();
  });

  it("shows why one of an audit's two exports failed, and finishes it after Retry", async () => {
    await openSection('New export');
    backend.fiscal.setFaults({ isUnreachable: true });
    await pressButton('Start export');
    await screen.findByText('The TSE service cannot be reached.');

    backend.fiscal.setFaults({ isUnreachable: false });
    await pressButton('Retry');

    await screen.findByRole('button', { name: /^Download: TSE-TAR, .*\d{4}$/ });
    expect((await listJobs()).slice(0, 2)).toMatchObject([
      { format: 'tse_tar', state: 'done', closing: null },
      { format: 'dsfinvk', state: 'done', closing: null },
    ]);
  });
});

describe('Accounting', () => {
  it('saves the settings and then opens the DATEV sign-in in the browser', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openSection('Accounting');
    await pressButton('Set up accounting');
    await userEvent.paste(await screen.findByLabelText('Consultant number'), '29 098');
    await userEvent.paste(screen.getByLabelText('Client number'), '55003');
    await userEvent.paste(screen.getByLabelText('Revenue, 7 % VAT'), '8301');

    await pressButton('Save');
    await pressButton('Link DATEV');

    await waitFor(() => expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/authorize/)));
    expect((await device.call(getAccountingEndpoint, {})).settings).toMatchObject({
      consultantNumber: 29098,
      accounts: { revenue7: 8301 },
    });
  });
});

describe('Tax advisor', () => {
  it('shares the link that it e-mails', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openSection('Tax advisor');
    await pressButton('Invite tax advisor');
    await userEvent.paste(await screen.findByLabelText('E-mail address'), ' kanzlei@example.org ');
    await pressButton('Send link');

    await pressButton(/^kanzlei@example.org/);
    await pressButton('Share link');

    const { message } = await waitUntil(() => backend.mail.getMails()[0]);
    expect(message.text).toContain(`Open the archive: ${share.mock.calls[0][0].message}`);
  });

  it('revokes a grant after a confirmation', async () => {
    await createGrant(device, 'former@example.org');
    await openSection('Tax advisor');

    await pressButton(/^former@example.org/);
    await pressButton('Revoke');
    await pressButton('Revoke access');

    expect(await screen.findByText('Revoked')).toBeOnTheScreen();
  });
});
