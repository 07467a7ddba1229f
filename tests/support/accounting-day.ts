import { ACCOUNTING_SETTINGS } from '@/dev/seed/accounting';
import { sendCashMovement, sendDayClose, sendFloat } from '@/dev/seed/cash-book';
import { buildOrder, buildTicket, findCatalogueItem } from '@/dev/seed/orders';
import { cancelOrder, payAndSign } from '@/dev/seed/trading';
import { getAccountingEndpoint, saveAccountingSettingsEndpoint } from '@/domain/api/accounting';
import { startTestBackend } from './test-backend';

/** Gives a file one closed trading day, and each test an organisation without DATEV settings. */
export function setUpAccountingDay() {
  const day = {
    backend: undefined,
    device: undefined,
    earlierImportCount: undefined,
    getAccounting,
    listNewImports,
    saveSettings,
  };

  function getAccounting() {
    return day.device.call(getAccountingEndpoint, {});
  }

  function listNewImports() {
    return day.backend.datev.listImports().slice(day.earlierImportCount);
  }

  function saveSettings(changes = {}) {
    return day.device.call(saveAccountingSettingsEndpoint, {
      body: { ...ACCOUNTING_SETTINGS, ...changes },
    });
  }

  beforeAll(async () => {
    day.backend = await startTestBackend();
    day.device = await day.backend.organisation.signInDevice({
      registerId: day.backend.organisation.register.id,
    });
    const item = findCatalogueItem(await day.backend.organisation.syncCatalogue());
    await sendFloat(day.device, 10_000);
    await cancelOrder(day.device, await payAndSign(day.device, buildOrder(item, 2)));
    const cardOrder = buildOrder(item, 1);
    cardOrder.tickets.push(buildTicket(item, { priceCents: 3000, vatRatePercent: 19 }));
    await payAndSign(day.device, cardOrder, { method: 'card_external', cardType: 'credit' });
    await payAndSign(day.device, buildOrder(item, 4));
    const reason = '=1+1 <Blumen> &amp; "Grüße" für Şahin';
    await sendCashMovement(day.device, {
      direction: 'cash_out',
      category: 'other',
      amountCents: 1500,
      reason,
    });
    await sendDayClose(day.device, 13_000);
  });

  beforeEach(async () => {
    day.backend.datev.clearFaults();
    await day.backend.context.pool.query(`delete from datev_links; delete from accounting_settings;
    delete from transferred_closings; delete from accounting_transfers`);
    day.earlierImportCount = day.backend.datev.listImports().length;
  });

  afterAll(() => day.backend.stop());

  return day;
}
