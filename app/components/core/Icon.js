import IconSet from '../../style/IconSet'
import { theme } from '../../style/theme'

export default function Icon({ name, color = 'olive', size = theme.size.icon, style }) {
  return <IconSet aria-hidden name={name} size={size} color={theme.colors[color]} style={style} />
}
