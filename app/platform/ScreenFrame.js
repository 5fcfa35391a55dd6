import { KeyboardAvoidingView } from 'react-native'

/** A screen's outermost view, which makes room for the keyboard. */
export default function ScreenFrame(props) {
  return <KeyboardAvoidingView behavior='padding' {...props} />
}
