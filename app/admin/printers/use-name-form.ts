import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { createTextSchema } from '@/app/admin/form-schemas';

export function useNameForm(name: string): UseFormReturn<{ name: string }> {
  const { t } = useTranslation();
  const schema = object({ name: createTextSchema(t) });
  return useForm({ resolver: yupResolver(schema), defaultValues: { name } });
}
