import useAnnouncement from '../../hooks/useAnnouncement'
import Text from './Text'

export default function FieldError({ children }) {
  useAnnouncement(children)
  if (!children) return null

  return (
    <Text role='alert' variant='small' color='error'>
      {children}
    </Text>
  )
}
