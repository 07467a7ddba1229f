import { getTranslator } from '@/locales';
import { createCompanySchema, toCompanyData } from './company-form';

const schema = createCompanySchema(getTranslator('en'));
const address = { street: 'Theaterplatz 1', postalCode: '04177', city: 'Leipzig' };
const values = {
  name: 'Stadttheater',
  address,
  taxNumber: '232/118/04567',
  vatId: '',
  isVenueAtCompany: true,
  venueName: '',
  venueAddress: { street: '', postalCode: '', city: '' },
};

it.each([
  { taxNumber: ' 232 118 04567 ' },
  { taxNumber: '93815/08152' },
  { taxNumber: '3232011804567' },
  { taxNumber: '', vatId: 'de 123 456 788' },
])('accepts %p', (changes) => {
  expect(schema.isValidSync({ ...values, ...changes })).toBe(true);
});

it.each([
  [{ taxNumber: ' ', vatId: ' ' }, 'Enter the tax number or the VAT ID.'],
  [{ taxNumber: 'DE123456788' }, 'Use 10 to 13 digits, such as 231/107/04521.'],
  [{ vatId: 'DE1234' }, 'Use DE and 9 digits.'],
  [{ address: { ...address, postalCode: '4177' } }, 'Use 5 digits.'],
  [{ name: 'x'.repeat(61) }, 'Use at most 60 characters.'],
  [{ isVenueAtCompany: false, venueAddress: address }, 'Please fill this in.'],
])('refuses %p', (changes, message) => {
  expect(() => schema.validateSync({ ...values, ...changes })).toThrow(message);
});

it("uses the company's name and address for the venue", () => {
  expect(toCompanyData(values)).toMatchObject({ venueName: 'Stadttheater', venueAddress: address });
});
