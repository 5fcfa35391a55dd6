import { Fragment } from 'react'
import { StyleSheet, View } from 'react-native'

import { stepGroupsOf } from '../../../domain/recipeGroups'
import { theme } from '../../style/theme'
import Text from '../core/Text'
import GroupHeading from './GroupHeading'
import PartHeading from './PartHeading'
import StepText from './StepText'

export default function StepList({ recipe, isLarge }) {
  return (
    <View testID='steps'>
      <PartHeading title='Steps' />
      {recipe.steps.length === 0 && <Text color='olive'>No steps are listed.</Text>}
      {stepGroupsOf(recipe).map(({ heading, start, items }, place) => (
        <Fragment key={place}>
          {heading && <GroupHeading title={heading} isLarge={isLarge} />}
          {items.map((step, index) => (
            <StepText key={index} number={start + index + 1} text={step} isLarge={isLarge} style={styles.step} />
          ))}
        </Fragment>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  step: { paddingVertical: theme.space.sm },
})
