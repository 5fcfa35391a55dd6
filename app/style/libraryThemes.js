import { DefaultTheme } from '@react-navigation/native'
import { MD3LightTheme } from 'react-native-paper'

import { theme } from './theme'

const { colors } = theme

export const themeForPaper = {
  ...MD3LightTheme,
  colors: { ...MD3LightTheme.colors, primary: colors.brick, background: colors.page, error: colors.error },
}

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
