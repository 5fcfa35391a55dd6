import { DefaultTheme } from '@react-navigation/native'

import { theme } from './theme'

const { colors } = theme

export const themeForNavigation = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.brick,
    background: colors.page,
    card: colors.cream,
    text: colors.ink,
  },
}
