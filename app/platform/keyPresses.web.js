// React Native for Web gives Space to buttons alone, and leaves a link's Enter to an address, which ours rarely have.
const MISSING_KEYS = { link: 'Enter', checkbox: ' ', radio: ' ', switch: ' ', tab: ' ' }
const GROUPS = { radio: 'radiogroup', tab: 'tablist' }
const STEPS = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 }

// It is not chosen yet, since choosing can close a sheet or save a setting.
function focusNeighbour(control, role, step) {
  const group = control.closest(`[role=${GROUPS[role]}]`)
  const members = [...group.querySelectorAll(`[role=${role}]:not([aria-disabled=true])`)]
  members.at((members.indexOf(control) + step) % members.length).focus()
}

/** The `onKeyDown` that lets a control of this role be used as a browser's own would be. */
export function keysFor(role, onPress) {
  return event => {
    const { key, target } = event
    if (!onPress || target !== event.currentTarget || event.altKey || event.metaKey) return

    if (role in GROUPS && key in STEPS) focusNeighbour(target, role, STEPS[key])
    else if (key === MISSING_KEYS[role] && !event.repeat) onPress(event)
    else return
    event.preventDefault()
  }
}
