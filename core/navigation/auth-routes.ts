export type AuthStackParamList = {
  Login: undefined;
  Accounts: undefined;
  AccountLogin: { email?: string };
  CashierPin: undefined;
  Checklist: undefined;
  FirstManager: undefined;
  Company: undefined;
  ChecklistRegister: undefined;
  PrinterWizard: undefined;
  ChooseRegister: undefined;
};
