import { NavigationContainerRefContext } from '@react-navigation/native'
import { use, useEffect, useEffectEvent } from 'react'

/** Closes an overlay when the screen beneath it changes, as a shared link or a browser's Back makes it do. */
export default function useCloseWhenLeft(onClose) {
  const navigation = use(NavigationContainerRefContext)
  const close = useEffectEvent(() => onClose())

  useEffect(() => {
    const openedOver = navigation.getCurrentRoute()?.key
    return navigation.addListener('state', () => navigation.getCurrentRoute()?.key !== openedOver && close())
  }, [navigation])
}
