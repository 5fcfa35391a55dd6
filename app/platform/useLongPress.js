/** The props that give a control a long press. */
export default function useLongPress(onLongPress) {
  return { onLongPress }
}
