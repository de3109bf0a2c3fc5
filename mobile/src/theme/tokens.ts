export const fontFamilies = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  semibold: 'DMSans_600SemiBold',
  bold: 'DMSans_700Bold',
};

export const radii = { input: 14, card: 20, sheet: 24, full: 999 };

export const durationsMs = { short: 150, medium: 220, long: 320 };

export const pressedScale = 0.97;

/** Caps text scaling in controls whose width is fixed, such as tabs and avatars. */
export const compactMaxFontScale = 1.3;
