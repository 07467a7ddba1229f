export const RIGHTS = [
  'sell',
  'cancel',
  'reprint',
  'cashbook',
  'dayclose',
  'export',
  'manageUsers',
  'setupPrinters',
  'scan',
] as const;

export type Right = (typeof RIGHTS)[number];
