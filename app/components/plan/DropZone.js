import { observer } from 'mobx-react-lite'
import { useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { theme } from '../../style/theme'

/** Where a dragged meal can land: a slot, which lights up while it is the target, or without `meal` a whole day. */
export default observer(function DropZone({ drag, date, meal, style, ...props }) {
  const view = useRef(null)
  useEffect(() => drag.offer({ view: view.current, date, meal }), [drag, date, meal])
  const isTarget = drag.target?.date === date && drag.target.meal === meal

  return <View ref={view} collapsable={false} style={[style, isTarget && styles.target]} {...props} />
})

const styles = StyleSheet.create({
  target: {
    backgroundColor: theme.colors.blush,
    borderRadius: theme.radius.surface,
    boxShadow: `0px 0px 0px 2px ${theme.colors.brick}`,
  },
})
