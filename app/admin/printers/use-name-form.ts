import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { MAX_TEXT_LENGTH } from '@/domain/limits';

export function useNameForm(name: string): UseFormReturn<{ name: string }> {
  const { t } = useTranslation();
  const schema = object({
    name: string()
      .trim()
      .required(t('common.validation.required'))
      .max(MAX_TEXT_LENGTH, t('common.validation.tooLong', { maxLength: MAX_TEXT_LENGTH })),
  });
  return useForm({ resolver: yupResolver(schema), defaultValues: { name } });
}
