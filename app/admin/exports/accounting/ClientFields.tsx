import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ChipGroup';
import { FormTextField } from '@/components/FormTextField';
import { ListGroup } from '@/components/ListGroup';
import { RadioRow } from '@/components/RadioRow';
import { SectionLabel } from '@/components/SectionLabel';
import { ACCOUNTING_VARIANTS } from '@/domain/accounting';
import { formatMonthName } from '@/domain/months';
import { useLanguage } from '@/hooks/use-language';
import type { SettingsValues } from './settings-form';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

/** The variant, and what identifies the client and its fiscal year at DATEV. */
export function ClientFields({ control }: { control: Control<SettingsValues> }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field: variant } = useController({ control, name: 'variant' });
  const { field: startMonth } = useController({ control, name: 'fiscalYearStartMonth' });

  return (
    <>
      <SectionLabel>{t('accounting.variant')}</SectionLabel>
      <ListGroup>
        {ACCOUNTING_VARIANTS.map((value) => (
          <RadioRow
            key={value}
            title={t(`accounting.variants.${value}.title`)}
            caption={t(`accounting.variants.${value}.caption`)}
            isSelected={value === variant.value}
            onPress={() => variant.onChange(value)}
          />
        ))}
      </ListGroup>
      <SectionLabel>{t('accounting.client')}</SectionLabel>
      {(['consultantNumber', 'clientNumber'] as const).map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`accounting.${name}`)}
          keyboardType="number-pad"
        />
      ))}
      <ChipGroup
        label={t('accounting.fiscalYearStart')}
        options={MONTHS.map((value) => ({ value, label: formatMonthName(value, language) }))}
        value={startMonth.value}
        onChange={startMonth.onChange}
      />
    </>
  );
}
