export const lightPalette = {
  background: '#FAF6EC',
  surface: '#FFFDF8',
  text: '#16233A',
  textSecondary: '#625F55',
  border: '#E7E0D1',
  inputBorder: '#8A857A',
  primary: '#2E7023',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFEDBB',
  highlight: '#FFF2A6',
  error: '#BB2F2A',
  errorContainer: '#FBE3DE',
  info: '#275F9F',
  chartFill: '#559B32',
  decoration: '#E9D4A7',
  /** Behind a drawing with dark outlines. */
  artBackground: '#DFEDBB',
  shadow: 'rgba(60, 48, 24, 0.12)',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  background: '#12171F',
  surface: '#1C232E',
  text: '#F3EFE4',
  textSecondary: '#B0B3AA',
  border: '#2D3644',
  inputBorder: '#7C8594',
  primary: '#96D467',
  onPrimary: '#11220A',
  primaryContainer: '#273A20',
  highlight: '#3E3818',
  error: '#FF8F87',
  errorContainer: '#432322',
  info: '#8DBBF2',
  chartFill: '#5E9440',
  decoration: '#6F6345',
  artBackground: '#47693A',
  shadow: 'rgba(0, 0, 0, 0.35)',
};
