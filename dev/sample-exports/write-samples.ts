import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { startBackend } from '@/dev/backend/backend';
import { ACCOUNTING_SETTINGS } from '@/dev/seed/accounting';
import { seedOrganisation } from '@/dev/seed/organisation';
import { downloadExport, runExport } from '@/dev/seed/trading';
import { saveAccountingSettingsEndpoint } from '@/domain/api/accounting';
import type { ExportFormat } from '@/domain/api/exports';
import { runBusinessDays } from './trading-days';

const CUT_LINE = `\n\n${'✂'.padEnd(48, '-')}\n\n`;

/** Trades on a temporary database, and saves each export and the printed receipts. */
export async function writeSampleExports(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const backend = await startBackend();
  try {
    const { device } = await runBusinessDays(backend, await seedOrganisation(backend));

    async function saveExport(format: ExportFormat, fileName: string): Promise<void> {
      await writeFile(
        path.join(outputDirectory, fileName),
        await downloadExport(await runExport(device, format)),
      );
    }

    await saveExport('dsfinvk', 'dsfinvk.zip');
    await saveExport('tse_tar', 'tse-tar.zip');
    for (const variant of ['connect', 'online_company'] as const) {
      await device.call(saveAccountingSettingsEndpoint, {
        body: { ...ACCOUNTING_SETTINGS, variant },
      });
      await saveExport('accounting', `accounting-${variant.replace('_', '-')}.zip`);
    }
    const receipts = backend.printer
      .getPrintouts()
      .map(({ text, qrCodes }) => [text, ...qrCodes.map((data) => `QR code: ${data}`)].join('\n'));
    await writeFile(path.join(outputDirectory, 'receipts.txt'), `${receipts.join(CUT_LINE)}\n`);
  } finally {
    await backend.stop();
  }
}
