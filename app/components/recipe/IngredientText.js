import { scaleLine } from '../../../domain/ingredients/scaling'
import { locale } from '../../platform/locale'
import Amount from '../core/Amount'
import Text from '../core/Text'

/** An ingredient's line at `factor` times the recipe, with its amount in bold. */
export default function IngredientText({ ingredient, factor = 1, variant, color, style }) {
  return (
    <Text variant={variant} color={color} style={style}>
      {scaleLine(ingredient, factor, locale).map(({ text, isAmount }, index) =>
        isAmount ? (
          <Amount key={index} variant={variant} color={color}>
            {text}
          </Amount>
        ) : (
          text
        ),
      )}
    </Text>
  )
}
