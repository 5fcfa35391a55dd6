import { StyleSheet } from 'react-native'

import { phoneAppLinkTo } from '../../platform/phoneApp'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

/** In a phone's browser, hands an invite over to the installed app. */
export default function OpenInAppLink({ token }) {
  const href = phoneAppLinkTo(`invite/${encodeURIComponent(token)}`)
  if (!href) return null

  return (
    <Touchable role='link' href={href} style={styles.link}>
      <Text variant='label' color='brick' centred>
        Have the app? Open this invite there
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center' },
})
