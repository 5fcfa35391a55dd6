import { scaleLine } from '../../../domain/ingredients/scaling'
import { locale } from '../../platform/locale'
import Text from '../core/Text'

/** An ingredient's line at `factor` times the recipe, with its amount in bold. */
export default function IngredientText({ ingredient, factor = 1, variant, color, style }) {
  return (
    <Text variant={variant} color={color} style={style}>
      {scaleLine(ingredient, factor, locale).map(({ text, isAmount }, index) =>
        isAmount ? (
          <Text key={index} variant={variant} color={color} bold>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  )
}
