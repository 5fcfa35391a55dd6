import { StyleSheet } from 'react-native'

import Icon from './Icon'
import Touchable from './Touchable'

export default function IconButton({ icon, label, color = 'ink', size = 22, style, children, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} size={size} />
      {children}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
})
