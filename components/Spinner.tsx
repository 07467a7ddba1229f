import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { getContentColor, type ContentColor } from './Text';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ContentColor;
}

export function Spinner({ size = 'small', color = 'primary' }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size={size}
      color={getContentColor(theme, color)}
    />
  );
}
