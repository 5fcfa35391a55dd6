import { useState } from 'react'

/** Which lines the cook has crossed off on this visit. */
export default function useProgress() {
  const [done, setDone] = useState({})
  return { isDone: id => Boolean(done[id]), toggle: id => setDone(last => ({ ...last, [id]: !last[id] })) }
}
