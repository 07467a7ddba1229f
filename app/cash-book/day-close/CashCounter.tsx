import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountField } from '@/components/AmountField';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { type CashCount, COIN_VALUES_CENTS, NOTE_VALUES_CENTS } from '@/domain/day-close';
import { spacing } from '@/theme/layout';
import { DenominationRow } from './DenominationRow';

interface CashCounterProps {
  count: CashCount;
  /** `isInvalid` is set while the typed amount cannot be parsed. */
  onChange: (changes: Partial<CashCount>, isInvalid?: boolean) => void;
}

export function CashCounter({ count, onChange }: CashCounterProps): ReactElement {
  const { t } = useTranslation();
  const { mode, amountCents, countsByValueCents } = count;

  const renderGroup = (title: string, valuesCents: readonly number[]): ReactElement => (
    <View style={styles.group}>
      <SectionLabel>{title}</SectionLabel>
      <ListGroup>
        {valuesCents.map((valueCents) => (
          <DenominationRow
            key={valueCents}
            valueCents={valueCents}
            count={countsByValueCents[valueCents] ?? 0}
            onChange={(nextCount) =>
              onChange({ countsByValueCents: { ...countsByValueCents, [valueCents]: nextCount } })
            }
          />
        ))}
      </ListGroup>
    </View>
  );

  return (
    <>
      <SegmentedControl
        options={(['denominations', 'amount'] as const).map((value) => ({
          value,
          label: t(`cashBook.close.modes.${value}`),
        }))}
        value={mode}
        onChange={(nextMode) => onChange({ mode: nextMode })}
      />
      {mode === 'amount' ? (
        <AmountField
          label={t('cashBook.close.countedAmount')}
          initialCents={amountCents}
          onChangeCents={(nextCents) =>
            onChange({ amountCents: nextCents ?? 0 }, nextCents === null)
          }
        />
      ) : (
        <View style={styles.groups}>
          {renderGroup(t('cashBook.close.notes'), NOTE_VALUES_CENTS)}
          {renderGroup(t('cashBook.close.coins'), COIN_VALUES_CENTS)}
        </View>
      )}
    </>
  );
}

// The groups sit side by side where two fit.
const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  group: { flexGrow: 1, flexShrink: 1, flexBasis: 320, gap: spacing.md },
});
