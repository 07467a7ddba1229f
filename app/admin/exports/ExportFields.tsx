import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { RadioRow } from '@/components/RadioRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useGetAccountingQuery } from '@/core/exports/queries';
import { EXPORT_FORMATS } from '@/domain/api/exports';
import { formatDateRange, RANGE_PRESETS } from '@/domain/date-range';
import { useLanguage } from '@/hooks/use-language';
import { ChipGroup } from './ChipGroup';
import { FORMAT_ICONS } from './format-icons';
import { RangeDialog } from './RangeDialog';
import type { ExportForm } from './use-export-form';

export function ExportFields({ form }: { form: ExportForm }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <ChipGroup
        label={t('exportArchive.period')}
        options={RANGE_PRESETS.map((value) => ({
          value,
          label: t(`exportArchive.presets.${value}`),
        }))}
        value={typeof form.period === 'string' ? form.period : null}
        onChange={form.setPeriod}
      />
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title={formatDateRange(form.range, language)}
          caption={t('exportArchive.chooseDates')}
          hasChevron
          onPress={() => setIsPicking(true)}
        />
      </ListGroup>

      <SectionLabel>{t('exportArchive.format')}</SectionLabel>
      <ListGroup>
        {(['audit', ...EXPORT_FORMATS] as const).map((choice) => (
          <RadioRow
            key={choice}
            icon={FORMAT_ICONS[choice]}
            title={t(`exportArchive.formats.${choice}.title`)}
            caption={t(`exportArchive.formats.${choice}.caption`)}
            isSelected={choice === form.choice}
            onPress={() => form.setChoice(choice)}
          />
        ))}
      </ListGroup>

      {isPicking && (
        <RangeDialog
          initialRange={form.range}
          onChange={form.setPeriod}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

interface ExportActionsProps {
  form: ExportForm;
  onSetUpAccounting: () => void;
}

/** The start button, below whatever prevents the export. */
export function ExportActions({ form, onSetUpAccounting }: ExportActionsProps): ReactElement {
  const { t } = useTranslation();
  const { data: accounting } = useGetAccountingQuery();
  const needsSettings = form.choice === 'accounting' && accounting?.settings === null;

  return (
    <>
      {needsSettings && (
        <Banner
          title={t('accounting.emptyTitle')}
          action={{ label: t('exportArchive.setUpAccounting'), onPress: onSetUpAccounting }}
        />
      )}
      {form.errorText ? <Banner tone="error" title={form.errorText} /> : null}
      <Button
        label={t('exportArchive.start')}
        isBusy={form.isBusy}
        isDisabled={needsSettings}
        onPress={form.submit}
      />
    </>
  );
}
