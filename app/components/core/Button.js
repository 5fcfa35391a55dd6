import { ActivityIndicator, StyleSheet } from 'react-native'

import { theme } from '../../style/theme'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

const KINDS = {
  primary: { ground: 'brick', ink: 'white' },
  olive: { ground: 'olive', ink: 'white' },
  cream: { ground: 'cream', ink: 'ink' },
  white: { ground: 'white', ink: 'ink' },
  blush: { ground: 'blush', ink: 'ink' },
  plain: { ink: 'brick' },
  danger: { ground: 'error', ink: 'white' },
}

export default function Button({ title, kind = 'primary', icon, isBusy, onPress, style, ...props }) {
  const { ground, ink } = KINDS[kind]

  return (
    <Touchable
      aria-busy={isBusy}
      onPress={() => isBusy || onPress()}
      style={[styles.button, { backgroundColor: theme.colors[ground] }, style]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size={18} color={theme.colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={18} />
      )}
      <Text variant='label' color={ink} centred style={styles.title}>
        {title}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.control,
  },
  title: { flexShrink: 1 },
})
