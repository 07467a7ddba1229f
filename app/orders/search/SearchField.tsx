import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Spinner } from '@/components/Spinner';
import { TextField } from '@/components/TextField';
import { MAX_SEARCH_LENGTH } from '@/domain/limits';

interface SearchFieldProps {
  value: string;
  isSearching: boolean;
  onChangeText: (text: string) => void;
  /** A hardware scanner types a code and then presses Enter. */
  onSubmit: () => void;
  onScan: () => void;
}

export function SearchField({
  value,
  isSearching,
  onChangeText,
  onSubmit,
  onScan,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const isTooLong = value.trim().length > MAX_SEARCH_LENGTH;
  return (
    <TextField
      label={t('orders.search.label')}
      isLabelHidden
      icon="search"
      placeholder={t('orders.search.placeholder')}
      value={value}
      error={
        isTooLong ? t('common.validation.tooLong', { maxLength: MAX_SEARCH_LENGTH }) : undefined
      }
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="search"
      // The next code of a hardware scanner replaces the previous one.
      selectTextOnFocus
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
      trailing={
        <>
          {isSearching && <Spinner />}
          {value !== '' && (
            <IconButton
              icon="close-circle"
              color="muted"
              label={t('common.clear')}
              onPress={() => onChangeText('')}
            />
          )}
          <IconButton icon="qr-code-outline" label={t('orders.search.scan')} onPress={onScan} />
        </>
      }
    />
  );
}
