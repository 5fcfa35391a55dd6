import Picture from './Picture'
import Text from './Text'

export default function Avatar({ person, size = 40, style }) {
  const [initial] = person.displayName.toUpperCase()

  return (
    <Picture
      isSmall
      url={person.avatarUrl}
      seed={person.id}
      style={[{ width: size, height: size, borderRadius: size / 2 }, style]}
    >
      <Text variant='name' allowFontScaling={false} style={{ fontSize: size / 2, lineHeight: size }}>
        {initial}
      </Text>
    </Picture>
  )
}
