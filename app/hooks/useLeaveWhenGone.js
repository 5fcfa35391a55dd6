import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback, useRef } from 'react'

/** Closes the screen once the thing that it showed has been deleted: here, by Undo, or on another device. */
export default function useLeaveWhenGone(exists) {
  const navigation = useNavigation()
  const hasExisted = useRef(false)

  useFocusEffect(
    useCallback(() => {
      if (exists) hasExisted.current = true
      else if (hasExisted.current) navigation.goBack()
    }, [exists, navigation]),
  )
}
