import type { ConsolePanel } from '@/dev/console/panel';
import { ValueRow } from '@/dev/console/ValueRow';
import { ORGANISER_LOGIN, TEST_CASHIERS } from '@/dev/seed/logins';
import { RIGHTS } from '@/domain/rights';

export function createLoginsPanel(): ConsolePanel {
  return {
    id: 'logins',
    title: 'Test logins',
    column: 'controls',
    render: () => (
      <>
        <ValueRow label="E-mail" value={ORGANISER_LOGIN.email} />
        <ValueRow label="Password" value={ORGANISER_LOGIN.password} />
        {Object.values(TEST_CASHIERS).map(({ name, pin, rights }) => (
          <ValueRow
            key={name}
            label={name}
            caption={rights.length === RIGHTS.length ? 'all rights' : rights.join(', ')}
            value={pin}
          />
        ))}
      </>
    ),
  };
}
