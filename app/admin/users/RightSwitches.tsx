import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { type Right, RIGHTS } from '@/domain/rights';
import { useToast } from '@/hooks/use-toast';

interface RightSwitchesProps {
  rights: Right[];
  /** Whether these are the signed-in manager's own rights. */
  isSelf: boolean;
  onSave: (rights: Right[]) => Promise<unknown>;
}

export function RightSwitches({ rights, isSelf, onSave }: RightSwitchesProps): ReactElement {
  const { t } = useTranslation();
  const { showError } = useToast();
  const [pendingRights, setPendingRights] = useState<Right[] | null>(null);
  const shownRights = pendingRights ?? rights;

  async function saveRight(right: Right, isGranted: boolean): Promise<void> {
    // Each request carries all rights, so two at once could overwrite each other.
    if (pendingRights) return;
    const otherRights = rights.filter((otherRight) => otherRight !== right);
    const newRights = isGranted ? [...otherRights, right] : otherRights;
    setPendingRights(newRights);
    try {
      await onSave(newRights);
    } catch (error) {
      showError(error, { onRetry: () => void saveRight(right, isGranted) });
    }
    setPendingRights(null);
  }

  return (
    <ListGroup>
      {RIGHTS.map((right) => {
        const isOwnManagerRight = isSelf && right === 'manageUsers';
        return (
          <SwitchRow
            key={right}
            title={t(`accounts.rights.${right}.title`)}
            caption={t(
              isOwnManagerRight
                ? 'accounts.users.ownManagerRight'
                : `accounts.rights.${right}.caption`,
            )}
            value={shownRights.includes(right)}
            isDisabled={isOwnManagerRight}
            onChange={(isGranted) => void saveRight(right, isGranted)}
          />
        );
      })}
    </ListGroup>
  );
}
