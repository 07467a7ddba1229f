/** The test logins. They exist only in databases that `seedOrganisation` has filled. */
import { type Right, RIGHTS } from '@/domain/rights';

export interface OrganiserLogin {
  email: string;
  password: string;
}

export interface TestCashier {
  name: string;
  pin: string;
  rights: Right[];
}

export const ORGANISER_LOGIN: OrganiserLogin = {
  email: 'kasse@lindenau.example',
  password: 'foyer-development',
};

export const TEST_CASHIERS = {
  manager: { name: 'Mara Keller', pin: '1234', rights: [...RIGHTS] },
  cashier: { name: 'Jonas Brandt', pin: '2345', rights: ['sell', 'reprint', 'cashbook'] },
  supervisor: {
    name: 'Aylin Yılmaz',
    pin: '3456',
    rights: ['sell', 'cancel', 'reprint', 'cashbook', 'dayclose', 'scan'],
  },
  usher: { name: 'Theo Schuster', pin: '4567', rights: ['scan'] },
} satisfies Record<string, TestCashier>;

export type TestRole = keyof typeof TEST_CASHIERS;
