import { boolean, object, type ObjectSchema, string } from 'yup';
import type { Address, Organisation } from '@/domain/api/accounts';
import type { CompanyData } from '@/domain/api/administration';
import {
  isValidPostalCode,
  isValidTaxNumber,
  isValidVatId,
  MAX_COMPANY_TEXT_LENGTH,
} from '@/domain/company';
import type { Translator } from '@/locales';
import { createTextSchema } from '../form-schemas';

export interface CompanyValues {
  name: string;
  address: Address;
  taxNumber: string;
  vatId: string;
  isVenueAtCompany: boolean;
  venueName: string;
  venueAddress: Address;
}

const EMPTY_ADDRESS: Address = { street: '', postalCode: '', city: '' };

export function createCompanySchema(t: Translator): ObjectSchema<CompanyValues> {
  const anyText = string().trim().defined();
  const requiredText = createTextSchema(t, MAX_COMPANY_TEXT_LENGTH);
  const anyAddress = object({ street: anyText, postalCode: anyText, city: anyText });
  const requiredAddress = object({
    street: requiredText,
    postalCode: anyText.test('format', t('accounts.company.postalCodeInvalid'), isValidPostalCode),
    city: requiredText,
  });
  return object({
    name: requiredText,
    address: requiredAddress,
    taxNumber: anyText
      .test(
        'format',
        t('accounts.company.taxNumberInvalid'),
        (text) => !text || isValidTaxNumber(text),
      )
      .when('vatId', {
        is: '',
        then: (schema) => schema.required(t('accounts.company.taxRequired')),
      }),
    vatId: anyText.test(
      'format',
      t('accounts.company.vatIdInvalid'),
      (text) => !text || isValidVatId(text),
    ),
    isVenueAtCompany: boolean().defined(),
    venueName: anyText.when('isVenueAtCompany', { is: false, then: () => requiredText }),
    venueAddress: anyAddress.when('isVenueAtCompany', { is: false, then: () => requiredAddress }),
  });
}

export function toCompanyValues(organisation: Organisation): CompanyValues {
  const { name, address, taxNumber, vatId, venueName, venueAddress } = organisation;
  const isVenueAtCompany =
    (venueName ?? name) === name && JSON.stringify(venueAddress) === JSON.stringify(address);
  return {
    name,
    address: address ?? EMPTY_ADDRESS,
    taxNumber: taxNumber ?? '',
    vatId: vatId ?? '',
    isVenueAtCompany,
    venueName: venueName ?? '',
    venueAddress: venueAddress ?? EMPTY_ADDRESS,
  };
}

export function toCompanyData({ isVenueAtCompany, ...values }: CompanyValues): CompanyData {
  return {
    ...values,
    ...(isVenueAtCompany && { venueName: values.name, venueAddress: values.address }),
    taxNumber: values.taxNumber || null,
    vatId: values.vatId || null,
  };
}
