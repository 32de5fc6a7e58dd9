export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 20 };
export const radii = { paper: 4, control: 10, card: 14, sheet: 24, round: 999 };
export const sizes = { touchTarget: 44, input: 48, button: 54 };
