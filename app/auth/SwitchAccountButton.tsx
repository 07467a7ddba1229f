import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { accountListOpened } from '@/core/session/slice';
import { useAppDispatch } from '@/hooks/use-store';

export function SwitchAccountButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      variant="text"
      size="small"
      label={t('accounts.switchAccount')}
      onPress={() => dispatch(accountListOpened())}
    />
  );
}
