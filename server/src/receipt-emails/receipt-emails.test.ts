import { randomUUID } from 'node:crypto';
import { buildOrder, buildPaidOrder, findCatalogueItem } from '@/dev/seed/orders';
import { eraseBuyerDataEndpoint } from '@/domain/api/order-search';
import { signOrderEndpoint, submitOrderEndpoint } from '@/domain/api/orders';
import { emailReceiptEndpoint } from '@/domain/api/receipt-emails';
import { startTestBackend } from '@/tests/support/test-backend';
import { waitUntil } from '@/tests/support/wait-until';

let backend;
let device;
let item;

async function sellOrder(overrides = {}) {
  const order = buildPaidOrder(device, { ...buildOrder(item, 2), ...overrides });
  const { number } = await device.call(submitOrderEndpoint, { body: order });
  await device.call(signOrderEndpoint, { params: { id: order.id } });
  return { id: order.id, number };
}

async function requestEmail(order, overrides = {}) {
  const body = {
    id: randomUUID(),
    email: `${order.id}@buyer.example`,
    language: 'en',
    ...overrides,
  };
  await device.call(emailReceiptEndpoint, { params: { id: order.id }, body });
  return body;
}

const listMails = (email) => backend.mail.getMails().filter((mail) => mail.recipients[0] === email);
const waitForMessage = async (email) => (await waitUntil(() => listMails(email)[0])).message;

function getRow(id) {
  return backend.database
    .selectFrom('receiptEmails')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}

beforeAll(async () => {
  backend = await startTestBackend();
  device = await backend.organisation.signInDevice();
  item = findCatalogueItem(await backend.organisation.syncCatalogue());
});

afterEach(() => backend.mail.setUnavailable(false));
afterAll(() => backend.stop());

describe('POST /orders/:id/receipt-emails', () => {
  it('sends the total with the receipt attached as a PDF', async () => {
    const order = await sellOrder();

    const message = await waitForMessage((await requestEmail(order)).email);

    expect(message.text).toContain('Total: €25.00');
    expect(message.attachments).toMatchObject([{ filename: `Receipt-${order.number}.pdf` }]);
    expect(message.attachments[0].content.toString('latin1', 0, 5)).toBe('%PDF-');
  });

  it('writes in the requested language', async () => {
    const order = await sellOrder();

    const message = await waitForMessage((await requestEmail(order, { language: 'de' })).email);

    expect(message.subject).toBe(`Ihr Beleg ${order.number} von Stadttheater Lindenau`);
  });

  it('keeps markup in an event title as text', async () => {
    const order = await sellOrder({ eventTitle: '<script>alert(1)</script>' });

    const message = await waitForMessage((await requestEmail(order)).email);

    expect(message.html).toContain('&lt;script&gt;alert(1)');
  });

  it('drops the address once the message is sent', async () => {
    const { id } = await requestEmail(await sellOrder());

    await waitUntil(async () => (await getRow(id)).sentAt);

    expect((await getRow(id)).email).toBeNull();
  });

  it('sends one message for a repeated request', async () => {
    const order = await sellOrder();
    const request = await requestEmail(order);
    await waitUntil(async () => (await getRow(request.id)).sentAt);

    await requestEmail(order, request);
    await waitForMessage((await requestEmail(await sellOrder())).email);

    expect(listMails(request.email)).toHaveLength(1);
  });

  it('retries after the mail server was unavailable', async () => {
    backend.mail.setUnavailable(true);
    const { email } = await requestEmail(await sellOrder());
    const failedJobsQuery = 'select from graphile_worker.jobs where last_error is not null';
    await waitUntil(async () => (await backend.context.pool.query(failedJobsQuery)).rowCount);

    backend.mail.setUnavailable(false);

    expect((await waitForMessage(email)).to.text).toBe(email);
  });

  it("drops a waiting address when the order's buyer data is erased", async () => {
    backend.mail.setUnavailable(true);
    const order = await sellOrder();
    const { id } = await requestEmail(order);

    await device.call(eraseBuyerDataEndpoint, { params: { id: order.id } });

    expect((await getRow(id)).email).toBeNull();
  });

  it('refuses an address with a second header', async () => {
    const request = requestEmail(await sellOrder(), {
      email: 'a@buyer.example\r\nBcc: b@buyer.example',
    });

    await expect(request).rejects.toMatchObject({ code: 'invalid_request' });
  });
});
