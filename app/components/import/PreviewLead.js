import { StyleSheet, View } from 'react-native'

import { isDoubtful } from '../../../domain/ingredients/parseLine'
import { countOf } from '../../../domain/text'
import { ingredientIn } from '../../store/draft/ingredientRows'
import { theme } from '../../style/theme'
import Notice from '../core/Notice'
import Text from '../core/Text'
import SourceLink from '../recipe/SourceLink'

/** Where a preview came from, and what in it deserves a look before saving. */
export default function PreviewLead({ sourceUrl, draft: { title, ingredients, steps, areServingsGuessed } }) {
  const lines = ingredients.filter(row => !row.isHeading && row.text.trim())
  const doubtful = lines.filter(row => isDoubtful(ingredientIn(row)))
  const stepCount = steps.filter(row => !row.isHeading).length
  const texts = [title, ...[...ingredients, ...steps].map(row => row.text)]
  const doubts = [
    areServingsGuessed && 'The servings are a guess.',
    doubtful.length > 0 && `${countOf(doubtful.length, 'ingredient line')} below may have been misread.`,
    texts.some(text => text.includes('\ufffd')) &&
      'Some letters are garbled, as the page does not name its character set.',
    lines.length === 0 && 'No ingredients were found.',
    stepCount === 0 && 'No steps were found.',
  ].filter(Boolean)

  return (
    <View>
      <View style={styles.source}>
        <SourceLink url={sourceUrl} />
        <Text variant='small' color='olive'>
          {countOf(lines.length, 'ingredient')} · {countOf(stepCount, 'step')}
        </Text>
      </View>
      {doubts.length > 0 && <Notice icon='eye-outline' title='Worth a look' message={doubts.join(' ')} />}
    </View>
  )
}

const styles = StyleSheet.create({
  source: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -theme.space.md,
    columnGap: theme.space.md,
  },
})
