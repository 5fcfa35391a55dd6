import { useEffect, useRef } from 'react'

const ROOM_ABOVE = 96

/** Give `scroller` to a form's ScrollView and `fault` to its first faulty part: each submission brings that into view. */
export default function useScrollToFault(submissions) {
  const scroller = useRef(null)
  const fault = useRef(null)

  useEffect(() => {
    fault.current?.measureLayout(scroller.current.getInnerViewRef(), (left, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - ROOM_ABOVE), animated: false }),
    )
  }, [submissions])

  return { scroller, fault }
}
