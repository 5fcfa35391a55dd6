import { StyleSheet, View } from 'react-native'

import { useApp } from '../../context/AppContext'
import { copyText } from '../../platform/clipboard'
import { isPhoneBrowser } from '../../platform/phoneApp'
import { theme } from '../../style/theme'
import Button from '../core/Button'
import Tip from './Tip'

/** Offers the bookmarklet, which opens the page that it is clicked on in Import. */
export default function OtherWayIn() {
  const { client, toasts } = useApp()
  const script = `javascript:location.href='${client.serverUrl}/app/import?url='+encodeURIComponent(location.href);void 0`

  function explain(event) {
    event.preventDefault()
    toasts.show({ icon: 'gesture-swipe-up', message: 'Drag it to your bookmarks bar, then click it on a recipe.' })
  }

  async function copy() {
    await copyText(script)
    toasts.show({ message: 'Copied. Add a bookmark, and paste this as its address.' })
  }

  // A phone has no bookmarks bar to drag to.
  if (isPhoneBrowser) {
    return (
      <Tip
        icon='bookmark-plus-outline'
        title='Quicker: a bookmark'
        message='Add a bookmark with this address, and open it on any recipe.'
      >
        <Button title='Copy the address' kind='cream' onPress={copy} />
      </Tip>
    )
  }

  return (
    <Tip
      icon='bookmark-plus-outline'
      title='Quicker: a button in your browser'
      message='Drag this to your bookmarks bar, and click it on any recipe.'
    >
      <View style={styles.row}>
        {/* React will not write a javascript: address itself. */}
        <a ref={anchor => anchor?.setAttribute('href', script)} style={BOOKMARKLET} onClick={explain}>
          Save to Tablemates
        </a>
        <Button title='Copy it' kind='plain' onPress={copy} />
      </View>
    </Tip>
  )
}

const BOOKMARKLET = {
  padding: `${theme.space.md}px ${theme.space.gutter}px`,
  border: `1px dashed ${theme.colors.brick}`,
  borderRadius: theme.radius.control,
  font: `${theme.type.label.fontSize}px/${theme.type.label.lineHeight}px ${theme.fonts.sansBold}`,
  color: theme.colors.brick,
  textDecoration: 'none',
  cursor: 'grab',
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginTop: theme.space.sm },
})
