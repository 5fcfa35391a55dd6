import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { theme } from '../../style/theme'
import Button from '../core/Button'
import Text from '../core/Text'

export default function FirstRecipeCard() {
  const navigation = useNavigation()

  return (
    <View style={styles.card}>
      <Text variant='title' level={2}>
        Add your first recipe
      </Text>
      <Text>Save one from any recipe site, or write down a family favourite.</Text>
      <View style={styles.buttons}>
        <Button
          title='Save from a link'
          icon='link-variant'
          onPress={() => navigation.navigate('Import')}
          style={styles.button}
        />
        <Button
          title='Write one'
          icon='pencil-outline'
          kind='white'
          onPress={() => navigation.navigate('RecipeEditor')}
          style={styles.button}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: theme.space.xs,
    padding: theme.space.gutter,
    backgroundColor: theme.colors.blush,
    borderRadius: theme.radius.card,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm, marginTop: theme.space.sm },
  button: { flexGrow: 1, flexShrink: 1 },
})
