import type { Right } from '@/domain/rights';

export interface PrincipalBinding {
  id: string;
  registerId: string;
  bindingIndex: number;
  numberPrefix: string;
}

export interface PrincipalCashier {
  id: string;
  name: string;
  rights: Right[];
}

/** The caller of a request, read from the database on each call. */
export interface Principal {
  organisationId: string;
  timeZone: string;
  deviceId: string;
  /** Null while the device is not bound to a register. */
  binding: PrincipalBinding | null;
  /** Null for a device token. */
  cashier: PrincipalCashier | null;
}

export interface CashierPrincipal extends Principal {
  cashier: PrincipalCashier;
}
