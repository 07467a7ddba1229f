import { expo } from '@/app.json';

/** How the cash register system identifies itself to the tax authority. */
export const REGISTER_SYSTEM = {
  manufacturer: 'Foyer',
  model: 'Foyer Box Office',
  softwareVersion: expo.version,
};
