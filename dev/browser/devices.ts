/** Screen sizes and safe areas in dp. `small` is the narrowest phone that Foyer supports. */
export const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 44, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  tablet: { width: 1180, height: 820, insets: { top: 0, bottom: 0 } },
  portrait: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
} as const;

export type DeviceName = keyof typeof DEVICES;
