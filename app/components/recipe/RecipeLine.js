import { StyleSheet, View } from 'react-native'

import { theme } from '../../style/theme'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import RecipePicture from './RecipePicture'

/** A recipe's picture, its title and a line of `detail`, as one link unless given a `role`. The children end it. */
export default function RecipeLine({ recipe, detail, pictureSize = 40, titleLines = 2, style, children, ...props }) {
  return (
    <Touchable role='link' aria-label={recipe.title} style={[styles.line, style]} {...props}>
      <RecipePicture recipe={recipe} size={pictureSize} />
      <View style={styles.words}>
        <Text variant='name' numberOfLines={titleLines}>
          {recipe.title}
        </Text>
        {detail ? (
          <Text variant='small' color='olive'>
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md, paddingVertical: theme.space.sm },
  words: { flex: 1 },
})
