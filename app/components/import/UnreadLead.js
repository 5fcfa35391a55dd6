import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { theme } from '../../style/theme'
import Button from '../core/Button'
import Notice from '../core/Notice'
import Text from '../core/Text'
import SourceLink from '../recipe/SourceLink'

/** Why a link gave no recipe, above the form for entering it by hand. `onRetry` is left out where it would lose work. */
export default function UnreadLead({ link, failure, onRetry }) {
  const navigation = useNavigation()

  return (
    <View>
      <Notice
        isProblem
        icon='alert-circle-outline'
        title="Couldn't read this page"
        message={failure.message}
        action={onRetry && { label: 'Retry', onPress: onRetry }}
      />
      <View style={styles.links}>
        <SourceLink url={link} />
        <Button
          title='Try another link'
          kind='plain'
          onPress={() => navigation.replace('Import')}
          style={styles.another}
        />
      </View>
      <Text variant='title' level={2}>
        Enter it by hand
      </Text>
      <Text color='olive'>Or save just the link for now, and fill it in later.</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  another: { marginRight: -theme.space.md },
})
