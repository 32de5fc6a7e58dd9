import { StyleSheet, type TextStyle } from 'react-native';

/** PostScript names, which are also the file names in assets/fonts. */
export const fonts = {
  regular: 'Rubik-Regular',
  medium: 'Rubik-Medium',
  bold: 'Rubik-Bold',
  script: 'Caveat-SemiBold',
};

const figureStyle: TextStyle = { fontFamily: fonts.bold, fontVariant: ['tabular-nums'] };

export const textStyles = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 44 },
  screenTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  statLarge: { ...figureStyle, fontSize: 28, lineHeight: 32, letterSpacing: -1 },
  statMedium: { ...figureStyle, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
  stat: { ...figureStyle, fontSize: 20, lineHeight: 24, letterSpacing: -0.6 },
  script: { fontFamily: fonts.script, fontSize: 23, lineHeight: 28 },
  scriptLarge: { fontFamily: fonts.script, fontSize: 28, lineHeight: 34 },
});

export type TextVariant = keyof typeof textStyles;
