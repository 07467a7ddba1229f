/** Each weight of Inter is its own family, so styles set `fontFamily` and never `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
  fontVariant?: ['tabular-nums'];
}

function createStyle(weight: FontWeight, fontSize: number, lineHeight: number): TypeStyle {
  return { fontFamily: fontFamilies[weight], fontSize, lineHeight };
}

function createAmountStyle(fontSize: number, lineHeight: number): TypeStyle {
  return {
    ...createStyle('bold', fontSize, lineHeight),
    letterSpacing: fontSize * -0.02,
    fontVariant: ['tabular-nums'],
  };
}

export const typography = {
  tab: createStyle('medium', 11, 14),
  label: { ...createStyle('semibold', 12, 16), letterSpacing: 0.6, textTransform: 'uppercase' },
  small: createStyle('regular', 12, 16),
  caption: createStyle('regular', 13, 18),
  body: createStyle('regular', 15, 21),
  bodyStrong: createStyle('semibold', 15, 20),
  subheading: createStyle('semibold', 16, 21),
  heading: createStyle('semibold', 18, 24),
  title: { ...createStyle('bold', 26, 32), letterSpacing: -0.5 },
  price: createAmountStyle(20, 26),
  amountSmall: createAmountStyle(26, 32),
  amount: createAmountStyle(36, 44),
  amountLarge: createAmountStyle(56, 66),
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof typography;
