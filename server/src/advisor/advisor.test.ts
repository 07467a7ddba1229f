import { createHash, randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { createGrant, expireGrant } from '@/dev/seed/advisor';
import { sendCashMovement, sendDayClose, sendFloat } from '@/dev/seed/cash-book';
import { buildOrder, buildTicket, findCatalogueItem } from '@/dev/seed/orders';
import { seedOrganisation } from '@/dev/seed/organisation';
import { payAndSign, runExport } from '@/dev/seed/trading';
import { listAuditEntriesEndpoint } from '@/domain/api/administration';
import {
  listAccessesEndpoint,
  listGrantsEndpoint,
  revokeGrantEndpoint,
} from '@/domain/api/advisor';
import { cancelOrderEndpoint } from '@/domain/api/order-cancellation';
import { listDayCloseBlockersEndpoint } from '@/domain/api/day-close';
import { startTestBackend } from '@/tests/support/test-backend';
import { waitUntil } from '@/tests/support/wait-until';

let backend;
let device;
let day;
let job;

const invite = (overrides) => createGrant(device, `${randomUUID()}@advisor.example`, overrides);
const revoke = ({ id }) => device.call(revokeGrantEndpoint, { params: { id } });
const listMails = ({ email }) =>
  backend.mail.getMails().filter(({ recipients }) => recipients[0] === email);
const waitForMessage = async (grant) => (await waitUntil(() => listMails(grant)[0])).message;

async function readPage(url, acceptLanguage = 'en') {
  const response = await fetch(url, { headers: { 'accept-language': acceptLanguage } });
  return { status: response.status, html: await response.text() };
}

async function readHtml(path) {
  return (await readPage((await invite()).url + path)).html;
}

async function listAccesses({ id }) {
  return (await device.call(listAccessesEndpoint, { params: { id }, query: {} })).accesses;
}

/** A day with 55 cash book entries, of which the last is the removal at day close. */
async function seedClosedDay() {
  const item = findCatalogueItem(await backend.organisation.syncCatalogue());
  await sendFloat(device, 10_000);
  const holder = { holderName: 'Zora Buyerson', holderEmail: 'zora@buyer.example' };
  const order = { ...buildOrder(item, 2), tickets: [buildTicket(item, holder)] };
  await payAndSign(device, order);
  const body = { id: randomUUID(), reason: 'Ms Buyerson is ill' };
  await device.call(cancelOrderEndpoint, { params: { id: order.id }, body });
  await payAndSign(device, buildOrder(item, 2));
  const reason = '<script>alert(1)</script>';
  const movement = { direction: 'cash_in', category: 'other', amountCents: 100, reason };
  for (let index = 0; index < 50; index++) await sendCashMovement(device, movement);
  await waitUntil(
    async () => (await device.call(listDayCloseBlockersEndpoint, {})).blockers.length === 0,
  );
  return (await sendDayClose(device, 17_500)).day;
}

beforeAll(async () => {
  backend = await startTestBackend();
  device = await backend.organisation.signInDevice();
  day = await seedClosedDay();
  job = await runExport(device, 'dsfinvk', { from: day.businessDate, to: day.businessDate });
});

afterEach(() => backend.mail.setUnavailable(false));
afterAll(() => backend.stop());

describe('POST /advisor-grants', () => {
  it('e-mails the link', async () => {
    const grant = await invite({ language: 'en' });

    expect((await waitForMessage(grant)).text).toContain(`Open the archive: ${grant.url}`);
  });

  it('keeps one grant and sends one message for a repeated request', async () => {
    const grant = await invite();
    await waitForMessage(grant);

    const repeatedGrant = await createGrant(device, grant.email, { id: grant.id });
    await waitForMessage(await invite());

    expect(repeatedGrant.url).toBe(grant.url);
    expect(listMails(grant)).toHaveLength(1);
  });

  it('sends the message after the mail server was unavailable', async () => {
    backend.mail.setUnavailable(true);
    const grant = await invite();
    const failedJobsQuery = 'select from graphile_worker.jobs where last_error is not null';
    await waitUntil(async () => (await backend.context.pool.query(failedJobsQuery)).rowCount);

    backend.mail.setUnavailable(false);

    expect((await waitForMessage(grant)).subject).toBe(
      'Ihr Zugang zum Kassenarchiv von Stadttheater Lindenau',
    );
  });

  it('stores the token in no readable form', async () => {
    const grant = await invite();

    const { rows } = await backend.context.pool.query(`
      select g::text as text from advisor_grants g
      union all select a::text from audit_log a`);

    expect(JSON.stringify(rows)).not.toContain(grant.url.split('/').at(-1));
  });

  it.each([-1, 367])('refuses an expiry in %i days', async (dayCount) => {
    const request = invite({ expiresAt: addDays(new Date(), dayCount).toISOString() });

    await expect(request).rejects.toMatchObject({ code: 'grant_expiry_invalid', status: 400 });
  });
});

describe('POST /advisor-grants/:id/revoke', () => {
  it('lists the grant as revoked and without its link', async () => {
    await revoke(await invite());

    const { grants } = await device.call(listGrantsEndpoint, {});

    expect(grants[0]).toMatchObject({ state: 'revoked', url: null });
  });

  it('is audited once, also when it is repeated', async () => {
    const grant = await invite();
    await revoke(grant);
    await revoke(grant);

    const { entries } = await device.call(listAuditEntriesEndpoint, { query: {} });

    expect(entries.slice(0, 2)).toMatchObject([
      { action: 'advisor_grant_revoked', details: { name: grant.email } },
      { action: 'advisor_grant_created', details: { name: grant.email } },
    ]);
  });
});

describe("the advisor's pages", () => {
  it('list an archived file with its SHA-256', async () => {
    expect(await readHtml('')).toContain(job.sha256);
  });

  it('leave out files outside the date filter', async () => {
    expect(await readHtml('?from=&to=2001-01-01')).toContain('There are no files for this period.');
  });

  it('ignore a filter that is no date', async () => {
    expect(await readHtml('?from=0000-01-01&to=soon&page=-1')).toContain(job.sha256);
  });

  it('serve the archived bytes', async () => {
    const response = await fetch(`${(await invite()).url}/files/${job.id}`);

    const hash = createHash('sha256').update(Buffer.from(await response.arrayBuffer()));

    expect(hash.digest('hex')).toBe(job.sha256);
  });

  it('list the closing with its counted cash', async () => {
    expect(await readHtml('/closings')).toContain('€175.00');
  });

  it('continue a long cash book on a second page', async () => {
    const firstPage = await readHtml(`/closings/${day.id}`);
    const secondPage = await readHtml(`/closings/${day.id}?page=2`);

    expect(firstPage).toContain('rel="next"');
    expect(firstPage).not.toContain('Removed at day close');
    expect(secondPage).toContain('Removed at day close');
  });

  it('show a refund without buyer data', async () => {
    const html = await readHtml(`/closings/${day.id}`);

    expect(html).toContain('Refund');
    expect(html).not.toMatch(/buyerson|zora@/i);
  });

  it('keep typed markup as text', async () => {
    const html = await readHtml(`/closings/${day.id}`);

    expect(html).toContain('&lt;script&gt;alert(1)');
    expect(html).not.toContain('<script');
  });

  it.each([
    ['de-AT', 'Archiv'],
    ['fr, en;q=0.5, de;q=0.8', 'Archiv'],
    ['fr', 'Archive'],
  ])('follow Accept-Language %s', async (acceptLanguage, title) => {
    const { html } = await readPage((await invite()).url, acceptLanguage);

    expect(html).toContain(`<h1>${title}</h1>`);
  });

  it("serve neither files nor days to another organisation's advisor", async () => {
    const login = { email: 'studio@example.org', password: 'correct password' };
    const otherDevice = await (await seedOrganisation(backend, { login })).signInDevice();
    const { url } = await createGrant(otherDevice, 'other@advisor.example');

    expect((await readPage(url)).html).not.toContain(job.sha256);
    expect((await readPage(`${url}/closings`)).html).not.toContain(day.id);
    expect((await readPage(`${url}/files/${job.id}`)).status).toBe(404);
    expect((await readPage(`${url}/closings/${day.id}`)).status).toBe(404);
  });
});

describe('a link that is not active', () => {
  it('says that it has expired', async () => {
    const grant = await invite();
    await expireGrant(backend, grant);

    expect(await readPage(grant.url)).toEqual({
      status: 410,
      html: expect.stringContaining('This link has expired'),
    });
  });

  it('downloads nothing once it is revoked', async () => {
    const grant = await invite();
    await revoke(grant);

    expect(await readPage(`${grant.url}/files/${job.id}`)).toEqual({
      status: 410,
      html: expect.stringContaining('This link was revoked'),
    });
  });

  it('says that a truncated link is not valid', async () => {
    expect(await readPage((await invite()).url.slice(0, -3))).toEqual({
      status: 404,
      html: expect.stringContaining('This link is not valid'),
    });
  });
});

describe('the access log', () => {
  it('lists views, downloads and refusals, newest first', async () => {
    const grant = await invite();
    await readPage(grant.url);
    await readPage(`${grant.url}/files/${job.id}`);
    await revoke(grant);
    await readPage(`${grant.url}/closings`);

    expect(await listAccesses(grant)).toMatchObject([
      { resource: 'closings', outcome: 'revoked' },
      { resource: 'download', outcome: 'served', subject: job.fileName },
      { resource: 'archive', outcome: 'served', clientIp: '127.0.0.1' },
    ]);
  });

  it('cannot be deleted', async () => {
    await expect(backend.database.deleteFrom('advisorAccesses').execute()).rejects.toThrow(
      /advisor_accesses/,
    );
  });
});
