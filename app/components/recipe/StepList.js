import { Fragment } from 'react'
import { StyleSheet, View } from 'react-native'

import { theme } from '../../style/theme'
import Text from '../core/Text'
import GroupHeading from './GroupHeading'
import PartHeading from './PartHeading'
import StepText from './StepText'

export default function StepList({ recipe: { steps, stepSections }, isLarge }) {
  return (
    <View testID='steps'>
      <PartHeading title='Steps' />
      {steps.length === 0 && <Text color='olive'>No steps are listed.</Text>}
      {steps.map((step, index) => (
        <Fragment key={index}>
          {stepSections
            .filter(section => section.start === index)
            .map((section, place) => (
              <GroupHeading key={place} title={section.title} isLarge={isLarge} />
            ))}
          <StepText number={index + 1} text={step} isLarge={isLarge} style={styles.step} />
        </Fragment>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  step: { paddingVertical: theme.space.sm },
})
