import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { object, string } from 'yup';
import { FormDialog } from '@/components/FormDialog';
import { FormTextField } from '@/components/FormTextField';
import { type DateRange, parseTypedDate } from '@/domain/date-range';
import { formatIsoDate } from '@/domain/dates';

interface RangeDialogProps {
  initialRange: DateRange;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

/** An audit's period lies years back, which is quicker to type than to scroll to. */
export function RangeDialog({ initialRange, onChange, onClose }: RangeDialogProps): ReactElement {
  const { t } = useTranslation();
  const dateSchema = string()
    .transform((text: string) => parseTypedDate(text) ?? '')
    .required(t('exportArchive.dateInvalid'));
  const schema = object({
    from: dateSchema,
    to: dateSchema.test(
      'order',
      t('exportArchive.dateOrder'),
      (to, { parent }) => !to || parent.from <= to,
    ),
  });
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      from: formatIsoDate(initialRange.from, 'numericDate', 'en'),
      to: formatIsoDate(initialRange.to, 'numericDate', 'en'),
    },
  });
  const submitForm = handleSubmit((range) => {
    onChange(range);
    onClose();
  });

  return (
    <FormDialog
      isVisible
      title={t('exportArchive.chooseDates')}
      submitLabel={t('common.done')}
      isDirty={formState.isDirty}
      onSubmit={() => void submitForm()}
      onCancel={onClose}
    >
      {(['from', 'to'] as const).map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`exportArchive.${name}`)}
          hint={t('exportArchive.dateHint')}
          keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
          selectTextOnFocus
          {...(name === 'from'
            ? { onNext: () => setFocus('to') }
            : { onSubmitEditing: () => void submitForm() })}
        />
      ))}
    </FormDialog>
  );
}
