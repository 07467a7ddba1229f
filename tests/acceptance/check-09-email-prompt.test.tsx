import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton, renderCardCart } from '@/tests/support/card-cart';
import { startAppTestBackend } from '@/tests/support/render-app';

let backend;

beforeAll(async () => {
  backend = await startAppTestBackend();
});

afterAll(() => backend.stop());

it('shows no e-mail prompt after an approval when the setting is off', async () => {
  await renderCardCart(backend, { emailPromptAfterCard: false });

  await pressButton('Card');

  expect(await screen.findByRole('button', { name: /^Last sale/ })).toBeOnTheScreen();
  expect(screen.queryByText('E-mail the receipt?', { includeHiddenElements: true })).toBeNull();
  expect(backend.cardTerminal.getChargedCents()).toBe(4800);
});

it('e-mails the receipt from the prompt, which is on by default', async () => {
  await renderCardCart(backend);
  await pressButton('Card');

  await userEvent.paste(await screen.findByLabelText('E-mail address'), ' anna@buyer.example ');
  await pressButton('Send');

  await waitFor(() =>
    expect(backend.mail.getMails()).toMatchObject([{ recipients: ['anna@buyer.example'] }]),
  );
});

it('prints the tickets and receipts after the prompt is answered', async () => {
  const { dependencies } = await renderCardCart(backend);
  backend.printer.clear();
  backend.cardTerminal.setBehaviour({ decision: 'wait' });
  await pressButton('Card');
  await screen.findByRole('button', { name: 'Cancel payment' });
  await waitFor(() => expect(backend.cardTerminal.getWaitingTransaction()).toBeTruthy());
  backend.cardTerminal.getWaitingTransaction()?.decide('approve');
  await screen.findByText('The tickets print after your answer.');
  const listJobKeys = () =>
    [...dependencies.storage.values.keys()].filter((key) => key.startsWith('print-job:'));
  await waitFor(() => expect(listJobKeys()).toHaveLength(5));
  expect(backend.printer.getPrintouts()).toEqual([]);

  await pressButton('No, thanks');

  await waitFor(() => expect(backend.printer.getPrintouts()).toHaveLength(5));
});
