import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'

import { SetOverlayCount } from './SetOverlayCount'

/** Where overlays are drawn. While one is open, a screen reader cannot reach the children beneath it. */
export default function OverlayHost({ children }) {
  const [count, setCount] = useState(0)

  return (
    <SetOverlayCount value={setCount}>
      <Portal.Host>
        <View aria-hidden={count > 0} collapsable={false} style={styles.beneath}>
          {children}
        </View>
      </Portal.Host>
    </SetOverlayCount>
  )
}

const styles = StyleSheet.create({
  beneath: { flex: 1 },
})
