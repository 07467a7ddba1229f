import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createCashierSchema, EMPTY_CASHIER_VALUES } from '@/app/admin/form-schemas';
import { OfflineEditBanner } from '@/app/admin/OfflineEditBanner';
import { PinFields } from '@/app/admin/PinFields';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormExit } from '@/components/FormExit';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { createFirstManager } from '@/core/session/cashier-sign-in';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch } from '@/hooks/use-store';

export function FirstManagerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { isBusy, errorText, sendRequest } = useRequest();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: yupResolver(createCashierSchema(t)),
    defaultValues: EMPTY_CASHIER_VALUES,
  });

  const submitForm = handleSubmit(({ name, pin }) =>
    sendRequest(async () => {
      await dispatch(createFirstManager({ name, pin }));
      setIsSaved(true);
    }),
  );

  return (
    <Screen
      width="narrow"
      header={<ScreenHeader title={t('accounts.checklist.pin.title')} onBack={navigation.goBack} />}
      banner={<OfflineEditBanner />}
      footer={
        <>
          {errorText ? <Banner tone="error" title={errorText} /> : null}
          <Button label={t('common.save')} isBusy={isBusy} onPress={submitForm} />
        </>
      }
    >
      <Banner
        tone="primary"
        icon="shield-checkmark-outline"
        title={t('accounts.users.manager')}
        message={t('accounts.checklist.pin.message')}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('accounts.checklist.pin.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => setFocus('pin')}
      />
      <PinFields control={control} setFocus={setFocus} onSubmit={submitForm} />
      <FormExit isDirty={formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}
