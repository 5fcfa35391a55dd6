import { StyleSheet, TextInput, View } from 'react-native'

import { theme } from '../../style/theme'
import { FIELD_BOX } from './Field'
import Icon from './Icon'
import IconButton from './IconButton'

export default function SearchBox({ label, value, onChangeText, style, ...props }) {
  return (
    <View dataSet={FIELD_BOX} style={[styles.box, style]}>
      <TextInput
        role='searchbox'
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.colors.olive}
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='search'
        maxLength={100}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
        {...props}
      />
      <Icon name='magnify' style={styles.icon} />
      {value !== '' && <IconButton icon='close' label='Clear search' color='olive' onPress={() => onChangeText('')} />}
    </View>
  )
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: theme.colors.cream,
    borderRadius: theme.radius.surface,
  },
  icon: { position: 'absolute', left: theme.space.md, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.size.target,
    paddingLeft: 40,
    paddingRight: theme.space.sm,
    borderRadius: theme.radius.surface,
    fontFamily: theme.fonts.sans,
    fontSize: theme.type.body.fontSize,
    color: theme.colors.ink,
  },
})
