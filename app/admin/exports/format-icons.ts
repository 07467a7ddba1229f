import type { IconName } from '@/components/Icon';
import type { FormatChoice } from './use-export-form';

export const FORMAT_ICONS: Record<FormatChoice, IconName> = {
  audit: 'briefcase-outline',
  dsfinvk: 'document-text-outline',
  tse_tar: 'shield-checkmark-outline',
  accounting: 'calculator-outline',
};
