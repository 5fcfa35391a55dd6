import { TextInput } from 'react-native'

/** An input that is as tall as its text. */
export default function GrowingInput(props) {
  return <TextInput multiline scrollEnabled={false} {...props} />
}
