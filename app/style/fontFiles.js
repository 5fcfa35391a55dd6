import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular'
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold'
import { EBGaramond_400Regular } from '@expo-google-fonts/eb-garamond/400Regular'
import { EBGaramond_500Medium } from '@expo-google-fonts/eb-garamond/500Medium'

import IconSet from './IconSet'

export const fontFiles = {
  AtkinsonHyperlegible_400Regular,
  AtkinsonHyperlegible_700Bold,
  EBGaramond_400Regular,
  EBGaramond_500Medium,
  ...IconSet.font,
}
