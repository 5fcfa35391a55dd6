import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useReducedMotion } from 'react-native-reanimated'

import neverReordering from './neverReordering'
import { SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES } from './routes'
import Tabs from './Tabs'

const Stack = createNativeStackNavigator()

const byId = params => params.id

// Screens that rise are still pushed: iOS would show a true modal above the toasts and sheets.
export default function RootStack({ isSignedIn }) {
  const isStill = useReducedMotion()

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} UNSTABLE_router={neverReordering}>
      {isSignedIn && <Stack.Screen name='Tabs' component={Tabs} />}
      {(isSignedIn ? SIGNED_IN_ROUTES : SIGNED_OUT_ROUTES).map(({ name, component, title, rises, identify = byId }) => (
        <Stack.Screen
          key={name}
          name={name}
          // Closes the screens that are in both lists when someone signs in or out.
          navigationKey={String(isSignedIn)}
          component={component}
          getId={({ params }) => params && identify(params)}
          options={{ title, animation: isStill ? 'fade' : rises ? 'slide_from_bottom' : 'slide_from_right' }}
        />
      ))}
    </Stack.Navigator>
  )
}
