import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { RegisterOverview } from '@/domain/api/administration';

interface RegisterChoicesProps {
  registers: RegisterOverview[];
  /** Whether a register that has a device can be chosen. */
  canReplace: boolean;
  isBusy: boolean;
  onChoose: (register: RegisterOverview) => void;
}

export function RegisterChoices({
  registers,
  canReplace,
  isBusy,
  onChoose,
}: RegisterChoicesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text role="heading" variant="title">
        {t('accounts.chooseRegister.question')}
      </Text>
      <ListGroup>
        {registers.map((register) => {
          const { id, name, binding } = register;
          const canChoose = !binding || canReplace;
          return (
            <ListRow
              key={id}
              icon={binding ? 'lock-closed-outline' : 'calculator-outline'}
              tone={binding ? 'neutral' : 'success'}
              title={name}
              caption={
                binding
                  ? t('accounts.chooseRegister.inUse', { deviceName: binding.deviceName })
                  : t('accounts.chooseRegister.free')
              }
              hasChevron={canChoose}
              isDisabled={isBusy}
              onPress={canChoose ? () => onChoose(register) : undefined}
            />
          );
        })}
      </ListGroup>
      {registers.some(({ binding }) => binding) && (
        <Text variant="caption" color="muted">
          {t(
            canReplace
              ? 'accounts.chooseRegister.replaceHint'
              : 'accounts.chooseRegister.managerHint',
          )}
        </Text>
      )}
    </>
  );
}
