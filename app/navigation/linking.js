import { getStateFromPath } from '@react-navigation/native'
import { createURL } from 'expo-linking'
import { Linking } from 'react-native'

import { APP_BASE_PATH } from '../config/environment'
import { SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES, TAB_ROUTES } from '../screens/stacks/routes'

const pathsOf = routes => Object.fromEntries(routes.map(({ name, path }) => [name, path]))

const SIGNED_IN = {
  path: APP_BASE_PATH,
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: pathsOf(TAB_ROUTES) }, ...pathsOf(SIGNED_IN_ROUTES) },
}

const SIGNED_OUT = {
  path: APP_BASE_PATH,
  initialRouteName: SIGNED_OUT_ROUTES[0].name,
  screens: pathsOf(SIGNED_OUT_ROUTES),
}

/** The signed-in screen that a path opens, as `{name, params}`, if it is one whose links wait. */
function waitingRouteOf(path) {
  const route = getStateFromPath(path, SIGNED_IN)?.routes.at(-1)
  const waits = SIGNED_IN_ROUTES.some(({ name, waits }) => waits && name === route?.name)
  return waits && route.params ? { name: route.name, params: route.params } : null
}

export function linkingFor({ isSignedIn, waitingLinks }) {
  return {
    prefixes: [createURL('/'), 'tablemates://'],
    config: isSignedIn ? SIGNED_IN : SIGNED_OUT,
    // The default gives up after 150 ms, and so loses the link when the start is busy.
    getInitialURL: () => Linking.getInitialURL(),
    getStateFromPath(path, config) {
      const waiting = !isSignedIn && waitingRouteOf(path)
      // The first path is read while rendering, when a store must not change.
      if (waiting) Promise.resolve(waiting).then(waitingLinks.hold)
      return getStateFromPath(path, config)
    },
  }
}
