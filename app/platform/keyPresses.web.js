// React Native for Web gives Space to buttons alone, and leaves a link's Enter to an address, which ours rarely have.
const MISSING_KEYS = { link: 'Enter', checkbox: ' ', radio: ' ', switch: ' ', tab: ' ' }

/** The `onKeyDown` that lets a control of this role be pressed as a browser's own would be. */
export function pressByKey(role, onPress) {
  return event => {
    if (!onPress || event.key !== MISSING_KEYS[role] || event.repeat || event.target !== event.currentTarget) return
    event.preventDefault()
    onPress(event)
  }
}
