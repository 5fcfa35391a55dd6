import { StyleSheet, TextInput, View } from 'react-native'

import { theme } from '../../style/theme'
import FieldError from './FieldError'
import Text from './Text'

// In a browser the whole box shows the focus ring: see public/index.html.
export const FIELD_BOX = { field: '' }

/** A labelled input with its error beneath. `accessory` sits inside the box; in a Sheet, pass SheetInput as `Input`. */
export default function Field({
  label,
  hideLabel,
  hint,
  error,
  accessory,
  Input = TextInput,
  style,
  inputStyle,
  ...props
}) {
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text aria-hidden variant='label' color='olive'>
          {label}
        </Text>
      )}
      <View dataSet={FIELD_BOX} style={[styles.box, error && styles.faultyBox]}>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={theme.colors.olive}
          style={[styles.input, props.multiline && styles.multiline, inputStyle]}
          {...props}
        />
        {accessory}
      </View>
      <FieldError>{error}</FieldError>
      {hint && !error ? (
        <Text variant='small' color='olive'>
          {hint}
        </Text>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: theme.space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: theme.colors.white,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    borderRadius: theme.radius.control,
  },
  faultyBox: { borderColor: theme.colors.error, boxShadow: `0px 0px 0px 1px ${theme.colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.size.target,
    paddingHorizontal: theme.space.md,
    borderRadius: theme.radius.control,
    fontFamily: theme.fonts.sans,
    fontSize: theme.type.body.fontSize,
    color: theme.colors.ink,
  },
  multiline: { paddingVertical: 11, lineHeight: theme.type.body.lineHeight, textAlignVertical: 'top' },
})
