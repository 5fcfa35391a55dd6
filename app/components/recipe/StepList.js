import { Fragment } from 'react'
import { StyleSheet, View } from 'react-native'

import { stepGroupsOf } from '../../../domain/recipeGroups'
import { countOf } from '../../../domain/text'
import { theme } from '../../style/theme'
import Text from '../core/Text'
import Crossable from './Crossable'
import GroupHeading from './GroupHeading'
import PartHeading from './PartHeading'
import StepText from './StepText'

export default function StepList({ recipe, servings, progress, isLarge }) {
  const { steps, baseServings } = recipe

  return (
    <View testID='steps'>
      <PartHeading title='Steps' />
      {steps.length > 0 && servings !== baseServings && (
        <Text variant='small' color='brick'>
          The steps are not scaled. Any amounts in them are for {countOf(baseServings, 'serving')}.
        </Text>
      )}
      {steps.length === 0 && <Text color='olive'>No steps are listed.</Text>}
      {stepGroupsOf(recipe).map(({ heading, start, items }, place) => (
        <Fragment key={place}>
          {heading && <GroupHeading title={heading} isLarge={isLarge} />}
          {items.map((step, index) => (
            <Crossable key={index} progress={progress} id={`step ${start + index}`}>
              {textProps => (
                <StepText
                  number={start + index + 1}
                  text={step}
                  isLarge={isLarge}
                  textProps={textProps}
                  style={styles.step}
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
  step: { paddingVertical: theme.space.sm },
})
