/** Screen sizes and safe areas in dp. `small` is the narrowest phone that Foyer supports. */
export const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 44, bottom: 34 } },
  tablet: { width: 1180, height: 820, insets: { top: 0, bottom: 0 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
} as const;

export type DeviceName = keyof typeof DEVICES;
