import { useWindowDimensions } from 'react-native'

/** The window's width as text finds it: twice the text size leaves half the room. */
export default function useWidthForText() {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale
}
