import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { theme } from '../../style/theme'
import Text from '../core/Text'
import WaitingLinkNotice from './WaitingLinkNotice'

/** The signed-out screens' frame: the wordmark, and a form that sits at the bottom, near the thumbs. */
export default function WelcomeFrame({ title, children }) {
  const { top, bottom } = useSafeAreaInsets()

  return (
    <KeyboardAvoidingView behavior='padding' style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom + theme.space.lg }]}
      >
        <View style={styles.greeting}>
          <Text variant='wordmark' centred allowFontScaling={false}>
            Table
            <Text variant='wordmark' color='brick' allowFontScaling={false}>
              mates
            </Text>
          </Text>
          <Text color='olive' centred>
            Cook what your friends love.{'\n'}Plan it in a tap, and the list writes itself.
          </Text>
        </View>
        <WaitingLinkNotice />
        <Text variant='title' level={1}>
          {title}
        </Text>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.colors.cream },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: theme.space.md,
    paddingHorizontal: theme.space.lg,
  },
  greeting: { flexGrow: 1, justifyContent: 'center', maxHeight: 400, paddingVertical: theme.space.lg },
})
