import type { IconName } from '@/components/Icon';
import type { FiscalStatus } from '@/domain/api/fiscal';
import type { Tone } from '@/theme/colors';

export const STATE_BADGES: Record<FiscalStatus['state'], { icon: IconName; tone: Tone }> = {
  operational: { icon: 'shield-checkmark-outline', tone: 'success' },
  refused: { icon: 'alert-circle-outline', tone: 'error' },
  starting: { icon: 'hourglass-outline', tone: 'primary' },
  middleware_unreachable: { icon: 'cloud-offline-outline', tone: 'warning' },
  tse_failure: { icon: 'shield-outline', tone: 'warning' },
};
