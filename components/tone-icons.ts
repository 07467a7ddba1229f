import type { Tone } from '@/theme/colors';
import type { IconName } from './Icon';

/** The default icon of a message, so that its tone never depends on color alone. */
export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};
