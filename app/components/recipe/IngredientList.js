import { Fragment } from 'react'
import { StyleSheet, View } from 'react-native'

import { ingredientGroupsOf } from '../../../domain/recipeGroups'
import { theme } from '../../style/theme'
import ServingsStepper from '../core/ServingsStepper'
import Text from '../core/Text'
import Crossable from './Crossable'
import GroupHeading from './GroupHeading'
import IngredientText from './IngredientText'
import PartHeading from './PartHeading'

/** A recipe's ingredients at `servings`, under their headings, with the stepper that changes them. */
export default function IngredientList({ recipe, servings, onServings, progress, isLarge }) {
  const { ingredients, baseServings, areServingsGuessed } = recipe

  return (
    <View testID='ingredients'>
      <PartHeading title='Ingredients'>
        <ServingsStepper servings={servings} onChange={onServings} />
      </PartHeading>
      {areServingsGuessed && ingredients.length > 0 && (
        <Text variant='small' color='olive'>
          The page does not say how many this serves, so {baseServings} is a guess.
        </Text>
      )}
      {progress && (
        <Text variant='small' color='olive'>
          Tap an ingredient or a step to cross it off.
        </Text>
      )}
      {ingredients.length === 0 && <Text color='olive'>No ingredients are listed.</Text>}
      {ingredientGroupsOf(recipe).map(({ heading, items }, place) => (
        <Fragment key={place}>
          {heading ? (
            <GroupHeading title={heading} isLarge={isLarge} />
          ) : (
            place > 0 && <View style={styles.endOfGroup} />
          )}
          {items.map((ingredient, index) => (
            <Crossable key={index} progress={progress} id={`ingredient ${place} ${index}`}>
              {({ color, style }) => (
                <IngredientText
                  ingredient={ingredient}
                  factor={servings / baseServings}
                  variant={isLarge ? 'large' : 'body'}
                  color={color}
                  style={[styles.line, style]}
                />
              )}
            </Crossable>
          ))}
        </Fragment>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { paddingVertical: theme.space.sm, borderBottomWidth: 1, borderBottomColor: theme.colors.cream },
  endOfGroup: { height: theme.space.lg },
})
