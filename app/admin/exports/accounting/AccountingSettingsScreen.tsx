import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormExit } from '@/components/FormExit';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { sendChange } from '@/core/exports/queries';
import type { ExportScreenProps } from '@/core/navigation/export-routes';
import {
  ACCOUNT_ROLES,
  CHARTS,
  DEFAULT_ACCOUNTS,
  getDefaultCashAccount,
} from '@/domain/accounting';
import { saveAccountingSettingsEndpoint } from '@/domain/api/accounting';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch } from '@/hooks/use-store';
import { OfflineEditBanner } from '../../OfflineEditBanner';
import { AccountFields } from './AccountFields';
import { ClientFields } from './ClientFields';
import {
  createSettingsSchema,
  isEndingLink,
  type SettingsValues,
  toSettings,
  toSettingsValues,
} from './settings-form';

export function AccountingSettingsScreen({
  navigation,
  route,
}: ExportScreenProps<'AccountingSettings'>): ReactElement {
  const { accounting } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isBusy, errorText, sendRequest } = useRequest();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm<SettingsValues>({
    resolver: yupResolver(createSettingsSchema(t)),
    defaultValues: toSettingsValues(accounting),
  });
  const { value: chart, onChange: setChart } = useController({ control, name: 'chart' }).field;
  const willEndLink = useWatch({
    control,
    compute: (values: SettingsValues) => isEndingLink(values, accounting),
  });

  const submitForm = handleSubmit((values) =>
    sendRequest(async () => {
      const body = toSettings(values, accounting);
      await dispatch(sendChange('Accounting', saveAccountingSettingsEndpoint, { body }));
      setIsSaved(true);
    }),
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('accounting.settings')}
          subtitle={t('accounting.title')}
          onBack={navigation.goBack}
        />
      }
      banner={<OfflineEditBanner />}
      footer={
        <>
          {willEndLink && <Banner title={t('accounting.endsLink')} />}
          {errorText ? <Banner tone="error" title={errorText} /> : null}
          <Button label={t('common.save')} isBusy={isBusy} onPress={submitForm} />
        </>
      }
    >
      <ClientFields control={control} />
      <SectionLabel>{t('accounting.chart')}</SectionLabel>
      <SegmentedControl
        options={CHARTS.map((value) => ({ value, label: value }))}
        value={chart}
        onChange={setChart}
      />
      <Text variant="caption" color="muted">
        {t('accounting.accountsHint', { chart })}
      </Text>
      <AccountFields
        control={control}
        name="cashAccounts"
        title={t('accounting.cashAccounts')}
        accounts={accounting.registers.map(({ name }, index) => ({
          label: name,
          defaultAccount: getDefaultCashAccount(chart, index),
        }))}
      />
      <AccountFields
        control={control}
        name="accounts"
        title={t('accounting.otherAccounts')}
        accounts={ACCOUNT_ROLES.map((role) => ({
          label: t(`accounting.accounts.${role}`),
          defaultAccount: DEFAULT_ACCOUNTS[chart][role],
        }))}
      />
      <FormExit isDirty={formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}
