import {
  getCardSettingsEndpoint,
  recordCardOutcomeEndpoint,
  updateCardSettingsEndpoint,
} from '@/domain/api/card-terminal';
import { requireBinding } from '../accounts/record-origin';
import type { ServerFeature } from '../feature';
import { defineRoute } from '../http/route';
import { recordCardOutcome } from './outcomes';
import { DEFAULT_CARD_SETTINGS, getCardSettings, updateCardSettings } from './settings';

export const cardTerminalFeature: ServerFeature = {
  routes: [
    defineRoute(getCardSettingsEndpoint, async ({ context, principal }) => {
      const { organisationId, binding } = principal;
      if (!binding) return DEFAULT_CARD_SETTINGS;
      return getCardSettings(context, organisationId, binding.registerId);
    }),
    defineRoute(updateCardSettingsEndpoint, async ({ context, principal, body }) => {
      const { registerId } = requireBinding(principal);
      await updateCardSettings(context, principal, registerId, body);
      return getCardSettings(context, principal.organisationId, registerId);
    }),
    defineRoute(recordCardOutcomeEndpoint, async ({ context, principal, body }) => {
      await recordCardOutcome(context.database, principal, body);
      return {};
    }),
  ],
};
