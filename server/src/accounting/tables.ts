import type { Generated } from 'kysely';
import type { AccountingVariant } from '@/domain/accounting';
import type { AccountingSettings, AccountingTransfer } from '@/domain/api/accounting';
import type { Language } from '@/domain/language';
import type { GeneratedTimestamp, Json, Timestamp } from '../database/columns';

export interface AccountingTables {
  accountingSettings: { organisationId: string; settings: Json<AccountingSettings> };
  datevLinkRequests: {
    stateHash: string;
    organisationId: string;
    cashierId: string;
    encryptedCodeVerifier: string;
    language: Language;
    expiresAt: Timestamp;
  };
  datevLinks: { organisationId: string; clientId: string; encryptedTokens: string | null };
  accountingTransfers: {
    id: Generated<string>;
    organisationId: string;
    variant: AccountingVariant;
    clientId: string;
    month: string;
    closingCount: number;
    files: Json<{ name: string; contentBase64: string }[]>;
    state: Generated<AccountingTransfer['state']>;
    isSent: Generated<boolean>;
    datevJobId: string | null;
    detail: string | null;
    nextAttemptAt: GeneratedTimestamp;
    createdAt: GeneratedTimestamp;
  };
  transferredClosings: { dayCloseId: string; transferId: string };
}
