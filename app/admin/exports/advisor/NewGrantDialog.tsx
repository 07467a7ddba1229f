import { yupResolver } from '@hookform/resolvers/yup';
import { addDays } from 'date-fns/addDays';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { ChipGroup } from '@/components/ChipGroup';
import { FormDialog } from '@/components/FormDialog';
import { FormTextField } from '@/components/FormTextField';
import { getServerTime } from '@/core/connection/server-time';
import { sendChange } from '@/core/exports/queries';
import { createGrantEndpoint } from '@/domain/api/advisor';
import { isValidEmail } from '@/domain/ticket-holder';
import { useLanguage } from '@/hooks/use-language';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { useRequestIds } from '../use-request-ids';

const DAY_COUNTS = [7, 30, 90, 365];
const DEFAULT_DAY_COUNT = 30;

export function NewGrantDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { isBusy, errorText, sendRequest } = useRequest();
  const { getRequestId } = useRequestIds();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const emailSchema = string().defined().trim();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(
      object({ email: emailSchema.test('email', t('common.validation.email'), isValidEmail) }),
    ),
    defaultValues: { email: '' },
  });

  async function createGrant(email: string): Promise<void> {
    const expiresAt = addDays(dispatch(getServerTime()), dayCount).toISOString();
    const body = { id: getRequestId({ email, dayCount }), email, expiresAt, language };
    await dispatch(sendChange('AdvisorGrants', createGrantEndpoint, { body }));
    showToast(t('advisor.form.created', { email }));
    onClose();
  }

  return (
    <FormDialog
      isVisible
      title={t('advisor.invite')}
      message={t('advisor.form.message')}
      submitLabel={t('advisor.form.submit')}
      isBusy={isBusy}
      isDirty={formState.isDirty}
      error={errorText}
      onSubmit={handleSubmit(({ email }) => sendRequest(() => createGrant(email)))}
      onCancel={onClose}
    >
      <FormTextField
        control={control}
        name="email"
        label={t('advisor.form.email')}
        autoFocus
        returnKeyType="done"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChipGroup
        label={t('advisor.form.validity')}
        options={DAY_COUNTS.map((value) => ({
          value,
          label: t('advisor.form.dayCount', { dayCount: value }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
    </FormDialog>
  );
}
