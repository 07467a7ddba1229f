import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ChipGroup';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { RadioRow } from '@/components/RadioRow';
import { SectionLabel } from '@/components/SectionLabel';
import { EXPORT_FORMATS } from '@/domain/api/exports';
import { formatDateRange, RANGE_PRESETS } from '@/domain/date-range';
import { useLanguage } from '@/hooks/use-language';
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
