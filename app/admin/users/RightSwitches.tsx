import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { type Right, RIGHTS } from '@/domain/rights';
import { useToast } from '@/hooks/use-toast';
import { spacing } from '@/theme/layout';

interface RightSwitchesProps {
  rights: Right[];
  /** Whether these are the signed-in manager's own rights. */
  isSelf: boolean;
  onSave: (rights: Right[]) => Promise<unknown>;
}

export function RightSwitches({ rights, isSelf, onSave }: RightSwitchesProps): ReactElement {
  const { t } = useTranslation();
  const { showError, hideToast } = useToast();
  const [pendingRights, setPendingRights] = useState<Right[] | null>(null);
  const shownRights = pendingRights ?? rights;

  // A toast's Retry runs the closure of an earlier render, and another device can change `rights`.
  const latestRights = useRef(rights);
  useEffect(() => {
    latestRights.current = rights;
  }, [rights]);

  async function saveRight(right: Right, isGranted: boolean): Promise<void> {
    // Each request carries all rights, so two at once could overwrite each other.
    if (pendingRights) return;
    // The Retry of an earlier failure would overwrite this change.
    hideToast();
    const otherRights = latestRights.current.filter((otherRight) => otherRight !== right);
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
        const title = t(`accounts.rights.${right}.title`);
        return isSelf && right === 'manageUsers' ? (
          <ListRow
            key={right}
            title={title}
            caption={t('accounts.users.ownManagerRight')}
            trailing={<Icon name="lock-closed-outline" color="muted" style={styles.lock} />}
          />
        ) : (
          <SwitchRow
            key={right}
            title={title}
            caption={t(`accounts.rights.${right}.caption`)}
            value={shownRights.includes(right)}
            onChange={(isGranted) => void saveRight(right, isGranted)}
          />
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ lock: { marginHorizontal: spacing.md } });
