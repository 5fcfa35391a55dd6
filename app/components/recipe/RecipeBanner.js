import { StyleSheet, useWindowDimensions } from 'react-native'

import { theme } from '../../style/theme'
import RecipePicture from './RecipePicture'

const TALLEST = 340
const WITHOUT_PICTURE = 128

/** The picture across the top of a recipe. It takes a third of the screen at most, or a fifth where `isLow`. */
export default function RecipeBanner({ recipe, isLow }) {
  const { width, height } = useWindowDimensions()
  const size = recipe.imageUrl ? Math.min(width * 0.6, height / (isLow ? 5 : 3), TALLEST) : WITHOUT_PICTURE

  return <RecipePicture recipe={recipe} size={size} style={styles.banner} />
}

const styles = StyleSheet.create({
  banner: { width: '100%', borderRadius: theme.radius.card },
})
