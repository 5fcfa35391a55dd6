import { StyleSheet, useWindowDimensions } from 'react-native'

import { theme } from '../../style/theme'
import RecipePicture from './RecipePicture'

const TALLEST = 340
const WITHOUT_PICTURE = 128

/** The picture across the top of a recipe. It takes no more than a third of the screen. */
export default function RecipeBanner({ recipe }) {
  const { width, height } = useWindowDimensions()
  const size = recipe.imageUrl ? Math.min(width * 0.6, height / 3, TALLEST) : WITHOUT_PICTURE

  return <RecipePicture recipe={recipe} size={size} style={styles.banner} />
}

const styles = StyleSheet.create({
  banner: { width: '100%', borderRadius: theme.radius.card },
})
