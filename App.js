import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import * as z from 'zod'

import CrashBoundary from './app/components/core/CrashBoundary'
import { AppContext } from './app/context/AppContext'
import useSharedLinks from './app/hooks/useSharedLinks'
import Navigation from './app/navigation/Navigation'
import { scrollFromAnywhere } from './app/platform/mouseWheel'
import AppStores from './app/store/AppStores'
import { fontFiles } from './app/style/fontFiles'

SplashScreen.preventAutoHideAsync()
// Otherwise a schema that is used often compiles itself with eval, which the page's security policy forbids.
z.config({ jitless: true })

export default observer(function App({ stores: givenStores }) {
  const [stores] = useState(() => givenStores ?? new AppStores())
  const [areFontsLoaded, fontFailure] = useFonts(fontFiles)
  const isReady = (areFontsLoaded || fontFailure !== null) && stores.session.isRestored

  useSharedLinks(stores)
  useEffect(() => scrollFromAnywhere(), [])

  useEffect(() => {
    stores.start()
    return () => stores.stop()
  }, [stores])

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync()
  }, [isReady])

  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider>
        <AppContext value={stores}>
          <StatusBar style='dark' />
          <CrashBoundary>{isReady && <Navigation />}</CrashBoundary>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
})

const styles = StyleSheet.create({
  app: { flex: 1 },
})
