import newId from '../../platform/newId'

/**
 * Asked for a screen that lies buried, the stack's router moves it to the top. A native stack cannot be reordered, and
 * stops taking touches, so this opens a fresh one instead.
 */
export default function neverReordering(router) {
  return {
    getStateForAction(state, action, options) {
      const next = router.getStateForAction(state, action, options)
      if (!next || !['NAVIGATE', 'PUSH'].includes(action.type)) return next

      const formerPlace = state.routes.findIndex(({ key }) => key === next.routes[next.index].key)
      if (formerPlace === -1 || formerPlace === next.index) return next
      const fresh = { ...next.routes[next.index], key: newId() }
      return { ...next, routes: [...state.routes, fresh], index: state.routes.length }
    },
  }
}
