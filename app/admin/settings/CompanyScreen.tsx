import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormExit } from '@/components/FormExit';
import { FormTextField } from '@/components/FormTextField';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionLabel } from '@/components/SectionLabel';
import { SwitchRow } from '@/components/SwitchRow';
import { saveMasterData } from '@/core/session/administration';
import { selectOrganisation } from '@/core/session/selectors';
import { updateCompanyEndpoint } from '@/domain/api/administration';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { OfflineEditBanner } from '../OfflineEditBanner';
import { AddressFields } from './AddressFields';
import {
  type CompanyValues,
  createCompanySchema,
  toCompanyData,
  toCompanyValues,
} from './company-form';

export function CompanyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const organisation = useAppSelector(selectOrganisation);
  const { isBusy, errorText, sendRequest } = useRequest();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState, setFocus } = useForm<CompanyValues>({
    resolver: yupResolver(createCompanySchema(t)),
    defaultValues: organisation ? toCompanyValues(organisation) : undefined,
  });
  const { field: venueSwitch } = useController({ control, name: 'isVenueAtCompany' });

  const submitForm = handleSubmit((values) =>
    sendRequest(async () => {
      await dispatch(saveMasterData(updateCompanyEndpoint, { body: toCompanyData(values) }));
      setIsSaved(true);
    }),
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('accounts.company.title')}
          subtitle={t('accounts.company.subtitle')}
          onBack={navigation.goBack}
        />
      }
      banner={<OfflineEditBanner />}
      footer={
        <>
          {errorText ? <Banner tone="error" title={errorText} /> : null}
          <Button label={t('common.save')} isBusy={isBusy} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('accounts.company.name')}
        textContentType="organizationName"
        onNext={() => setFocus('address.street')}
        autoCapitalize="words"
      />
      <AddressFields
        control={control}
        name="address"
        setFocus={setFocus}
        onNext={() => setFocus('taxNumber')}
      />

      <SectionLabel>{t('accounts.company.tax')}</SectionLabel>
      <FormTextField
        control={control}
        name="taxNumber"
        label={t('accounts.company.taxNumber')}
        hint={t('accounts.company.taxHint')}
        keyboardType="numbers-and-punctuation"
        onNext={() => setFocus('vatId')}
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="vatId"
        label={t('accounts.company.vatId')}
        autoCapitalize="characters"
        autoCorrect={false}
      />

      <SectionLabel>{t('accounts.company.venue')}</SectionLabel>
      <ListGroup>
        <SwitchRow
          title={t('accounts.company.isVenueAtCompany')}
          caption={t('accounts.company.venueHint')}
          value={venueSwitch.value}
          onChange={venueSwitch.onChange}
        />
      </ListGroup>
      {!venueSwitch.value && (
        <>
          <FormTextField
            control={control}
            name="venueName"
            label={t('accounts.company.venueName')}
            onNext={() => setFocus('venueAddress.street')}
            autoCapitalize="words"
          />
          <AddressFields control={control} name="venueAddress" setFocus={setFocus} />
        </>
      )}
      <FormExit isDirty={formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}
