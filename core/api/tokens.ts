import type { Access } from '@/domain/api/endpoint';

/** On whose authority a call is made. */
export interface Caller {
  accountId: string;
  cashierId: string | null;
}

export function getDeviceTokenKey(accountId: string): string {
  return `device-token.${accountId}`;
}

export function getCashierTokenKey(accountId: string, cashierId: string): string {
  return `cashier-token.${accountId}.${cashierId}`;
}

/** The secure storage key of the token that `access` needs, or null if `caller` cannot have one. */
export function getTokenKey(caller: Caller, access: Access): string | null {
  if (access === 'device') return getDeviceTokenKey(caller.accountId);
  return caller.cashierId && getCashierTokenKey(caller.accountId, caller.cashierId);
}
