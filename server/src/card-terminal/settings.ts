import type { CardSettings } from '@/domain/api/card-terminal';
import { ApiError } from '@/domain/api/errors';
import { type AuditActor, writeAuditEntry } from '../accounts/audit-log';
import type { ServerContext } from '../context';

export const DEFAULT_CARD_SETTINGS: CardSettings = { terminal: null, emailPromptAfterCard: true };

export async function getCardSettings(
  { database, secretCipher }: ServerContext,
  organisationId: string,
  registerId: string,
): Promise<CardSettings> {
  const row = await database
    .selectFrom('cardSettings')
    .select(['encryptedTerminal', 'emailPromptAfterCard'])
    .where('organisationId', '=', organisationId)
    .where('registerId', '=', registerId)
    .executeTakeFirst();
  if (!row) return DEFAULT_CARD_SETTINGS;
  const { encryptedTerminal, emailPromptAfterCard } = row;
  const terminal = encryptedTerminal ? JSON.parse(secretCipher.decrypt(encryptedTerminal)) : null;
  return { terminal, emailPromptAfterCard };
}

export async function updateCardSettings(
  { database, secretCipher }: ServerContext,
  actor: AuditActor,
  registerId: string,
  { terminal, emailPromptAfterCard }: Partial<CardSettings>,
): Promise<void> {
  // Kysely leaves out the columns that are undefined.
  const row = {
    registerId,
    organisationId: actor.organisationId,
    emailPromptAfterCard,
    terminalId: terminal && terminal.terminalId,
    encryptedTerminal: terminal && secretCipher.encrypt(JSON.stringify(terminal)),
  };
  try {
    await database.transaction().execute(async (transaction) => {
      await transaction
        .insertInto('cardSettings')
        .values(row)
        .onConflict((conflict) => conflict.column('registerId').doUpdateSet(row))
        .execute();
      if (terminal !== undefined) {
        const action = terminal ? 'terminal_paired' : 'terminal_unpaired';
        await writeAuditEntry(transaction, actor, action, {
          registerId,
          name: terminal?.terminalId,
        });
      }
      if (emailPromptAfterCard !== undefined) {
        const action = emailPromptAfterCard ? 'email_prompt_enabled' : 'email_prompt_disabled';
        await writeAuditEntry(transaction, actor, action, { registerId });
      }
    });
  } catch (error) {
    if ((error as { constraint?: string }).constraint !== 'card_settings_terminal') throw error;
    throw new ApiError('terminal_taken', `Terminal ${row.terminalId} serves another register`);
  }
}
