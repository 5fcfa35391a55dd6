// Every colour used for text keeps a contrast of 4.5 on white, page and cream.
const colors = {
  page: '#fafaf7',
  cream: '#efede3',
  white: '#ffffff',
  ink: '#292521',
  olive: '#706b57',
  brick: '#b34b29',
  heart: '#c13562',
  error: '#d80b00',
  // Too light for text: ornament, lines and the edges of controls.
  terracotta: '#d97757',
  blush: '#f6e3d9',
  divider: '#e2dfd0',
  outline: '#888888',
  blackout: 'rgba(0, 0, 0, 0.8)',
}

const fonts = {
  serif: 'EBGaramond_400Regular',
  serifMedium: 'EBGaramond_500Medium',
  sans: 'AtkinsonHyperlegible_400Regular',
  sansBold: 'AtkinsonHyperlegible_700Bold',
}

export const theme = {
  colors,
  fonts,
  // The grounds of recipes without a picture, and of people without an avatar.
  tints: ['#f6e3d9', '#e4e6d2', '#f3e7c6', '#f2dde2', '#dde6e0', '#e9e0d2'],
  space: { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 },
  radius: { control: 5, surface: 12, card: 16, round: 999 },
  size: { target: 44, icon: 20, header: 56, tabBar: 64, plus: 56, column: 680 },
  opacity: { pressed: 0.6, disabled: 0.4 },
  shadow: { boxShadow: '0px 4px 12px rgba(41, 37, 33, 0.22)' },
  type: {
    wordmark: { fontFamily: fonts.serif, fontSize: 56, lineHeight: 68 },
    display: { fontFamily: fonts.serif, fontSize: 31, lineHeight: 36 },
    title: { fontFamily: fonts.serif, fontSize: 25, lineHeight: 31 },
    name: { fontFamily: fonts.serifMedium, fontSize: 19, lineHeight: 23 },
    large: { fontFamily: fonts.sans, fontSize: 21, lineHeight: 30 },
    body: { fontFamily: fonts.sans, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: fonts.sansBold, fontSize: 14, lineHeight: 18 },
    small: { fontFamily: fonts.sans, fontSize: 13, lineHeight: 18 },
  },
}

/** Keeps content to a readable width on tablets and laptops. */
export const column = { width: '100%', maxWidth: theme.size.column, alignSelf: 'center' }

/** For two panes side by side. */
export const wideColumn = { ...column, maxWidth: 1.6 * theme.size.column }

/** The same text always gets the same tint. */
export function tintFor(text) {
  const sum = [...text].reduce((total, letter) => total + letter.codePointAt(0), 0)
  return theme.tints[sum % theme.tints.length]
}
