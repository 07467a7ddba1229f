import { runExport } from '@/dev/seed/trading';
import { endDatevLinkEndpoint, startDatevLinkEndpoint } from '@/domain/api/accounting';
import { setUpAccountingDay } from '@/tests/support/accounting-day';
import { waitUntil } from '@/tests/support/wait-until';
import { runTransfers } from './transfer-queue';

const day = setUpAccountingDay();

async function linkDatev() {
  const { authorizeUrl } = await day.device.call(startDatevLinkEndpoint, {
    body: { language: 'en' },
  });
  return fetch(authorizeUrl);
}

/** Exports, and resolves to the newest transfer once `isSettled` holds for it. */
async function exportAndTransfer(isSettled = ({ state }) => state !== 'pending') {
  await runExport(day.device, 'accounting');
  return waitUntil(async () => {
    await runTransfers(day.backend.context, day.backend.organisation.id);
    const [newestTransfer] = (await day.getAccounting()).transfers;
    return isSettled(newestTransfer) && newestTransfer;
  });
}

describe('linking', () => {
  beforeEach(() => day.saveSettings());

  it('is linked after the sign-in at DATEV', async () => {
    await linkDatev();

    expect((await day.getAccounting()).link).toBe('linked');
  });

  it('accepts a callback once', async () => {
    const { url: callbackUrl } = await linkDatev();

    expect(await (await fetch(callbackUrl)).text()).toContain('abgelaufen');
  });

  it('stays unlinked if the client lacks the data service', async () => {
    day.backend.datev.setFaults({ isServiceMissing: true });

    await linkDatev();

    expect((await day.getAccounting()).link).toBe('not_linked');
  });

  it('uploads nothing after unlinking', async () => {
    await linkDatev();
    await day.device.call(endDatevLinkEndpoint, {});

    await runExport(day.device, 'accounting');

    expect((await day.getAccounting()).transfers).toEqual([]);
  });

  it('is expired once DATEV refuses the refresh token', async () => {
    day.backend.datev.setFaults({ accessTokenLifetimeSeconds: 0 });
    await linkDatev();
    day.backend.datev.revokeRefreshTokens();

    await exportAndTransfer(({ detail }) => detail !== null);

    expect((await day.getAccounting()).link).toBe('expired');
  });
});

describe.each(['connect', 'online_company'])('transfer as %s', (variant) => {
  beforeEach(async () => {
    // Every call then needs the next single-use refresh token.
    day.backend.datev.setFaults({ accessTokenLifetimeSeconds: 0 });
    await day.saveSettings({ variant });
    await linkDatev();
  });

  it('uploads a closing once for two exports', async () => {
    await exportAndTransfer();

    const { state } = await exportAndTransfer();

    expect([state, day.listNewImports().length]).toEqual(['succeeded', 1]);
  });

  it('uploads once when the reply is lost', async () => {
    day.backend.datev.setFaults({ isNextReplyLost: true });

    const { state } = await exportAndTransfer();

    expect([state, day.listNewImports().length]).toEqual(['succeeded', 1]);
  });

  it('resumes after an outage', async () => {
    day.backend.datev.setFaults({ isUnavailable: true });
    await exportAndTransfer(({ detail }) => detail?.includes('503'));
    day.backend.datev.setFaults({ isUnavailable: false });

    expect(await exportAndTransfer()).toMatchObject({ state: 'succeeded' });
  });

  it('schedules the next attempt at least 5 s later', async () => {
    day.backend.datev.setFaults({ isUnavailable: true });
    await exportAndTransfer(({ detail }) => detail?.includes('503'));

    const { createdAt, nextAttemptAt } = await day.backend.database
      .selectFrom('accountingTransfers')
      .selectAll()
      .executeTakeFirstOrThrow();

    expect(nextAttemptAt - createdAt).toBeGreaterThanOrEqual(5000);
  });

  it("shows DATEV's reason for a refusal", async () => {
    day.backend.datev.setFaults({ validationError: 'Konto 8300 ist gesperrt.' });

    expect(await exportAndTransfer()).toMatchObject({
      state: 'failed',
      detail: 'Konto 8300 ist gesperrt.',
    });
  });

  it('sends a refused closing with the next export', async () => {
    day.backend.datev.setFaults({ validationError: 'Konto 8300 ist gesperrt.' });
    await exportAndTransfer();
    day.backend.datev.setFaults({ validationError: null });

    await exportAndTransfer();

    expect(day.listNewImports()).toHaveLength(1);
  });
});

describe('a waiting transfer after a change of variant', () => {
  async function switchToOnlineCompany() {
    await day.saveSettings({ variant: 'online_company' });
    day.backend.datev.clearFaults();
    await linkDatev();
    await waitUntil(async () => {
      await runTransfers(day.backend.context, day.backend.organisation.id);
      return (await day.getAccounting()).transfers[0].detail?.includes('no longer');
    });
  }

  beforeEach(async () => {
    await day.saveSettings({ variant: 'connect' });
    await linkDatev();
    day.backend.datev.setFaults({ isUnavailable: true });
    await exportAndTransfer(({ detail }) => detail?.includes('503'));
  });

  it('is uploaded in the new variant if it was never sent', async () => {
    await switchToOnlineCompany();

    await exportAndTransfer();

    expect(day.listNewImports()).toMatchObject([{ service: 'dxso' }]);
  });

  it('is not uploaded again if DATEV may have booked it', async () => {
    await day.backend.database.updateTable('accountingTransfers').set({ isSent: true }).execute();
    await switchToOnlineCompany();

    await runExport(day.device, 'accounting');

    expect((await day.getAccounting()).transfers).toMatchObject([{ state: 'pending' }]);
  });
});
