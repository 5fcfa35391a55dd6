import Text from './Text'

export default function FieldError({ children }) {
  if (!children) return null

  return (
    <Text role='alert' variant='small' color='error'>
      {children}
    </Text>
  )
}
