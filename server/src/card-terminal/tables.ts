import type { Generated } from 'kysely';
import type { CardOutcome } from '@/domain/api/card-terminal';
import type { GeneratedTimestamp } from '../database/columns';

export interface CardTerminalTables {
  cardSettings: {
    registerId: string;
    organisationId: string;
    terminalId: string | null;
    encryptedTerminal: string | null;
    emailPromptAfterCard: Generated<boolean>;
  };
  cardOutcomes: CardOutcome & {
    organisationId: string;
    cashierId: string;
    createdAt: GeneratedTimestamp;
  };
}
