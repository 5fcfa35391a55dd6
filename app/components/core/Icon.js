import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'

import { theme } from '../../style/theme'

export default function Icon({ name, color = 'olive', size = theme.size.icon, style }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={theme.colors[color]} style={style} />
}
