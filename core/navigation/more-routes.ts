export type MoreStackParamList = {
  More: undefined;
  Settings: undefined;
  FiscalStatus: undefined;
  SyncStatus: undefined;
  CardTerminal: undefined;
  Printers: undefined;
  Exports: undefined;
  Users: undefined;
  Cashier: { cashierId: string };
  Registers: undefined;
  Register: { registerId: string };
  Company: undefined;
  AuditLog: undefined;
};
