import { useTranslation } from 'react-i18next';
import { errorResponseSchema } from '@/domain/api/errors';

/**
 * Returns a function that translates an `ApiError` or `ApiFailure` by its code, with its `details`
 * as interpolation values. Any other value gets a general message.
 */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    const defaultValue = t('common.unexpectedError');
    const failure = errorResponseSchema.safeParse(error).data;
    if (!failure) return defaultValue;
    return t(`errors.${failure.code}`, {
      defaultValue,
      replace: failure.details,
      count: typeof failure.details?.count === 'number' ? failure.details.count : undefined,
    });
  };
}
