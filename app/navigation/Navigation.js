import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useMemo, useState } from 'react'

import Toast from '../components/core/Toast'
import AddToPlanSheet from '../components/plan/AddToPlanSheet'
import { AccountContext } from '../context/AccountContext'
import { useApp } from '../context/AppContext'
import OverlayHost from '../platform/OverlayHost'
import RootStack from '../screens/stacks/RootStack'
import { themeForNavigation } from '../style/themeForNavigation'
import { linkingFor } from './linking'
import WaitingLinkOpener from './WaitingLinkOpener'

const DOCUMENT_TITLE = { formatter: options => (options?.title ? `${options.title} · Tablemates` : 'Tablemates') }

export default observer(function Navigation() {
  const { session, waitingLinks } = useApp()
  const navigation = useNavigationContainerRef()
  const [isReady, setIsReady] = useState(false)
  const isSignedIn = session.account !== null
  const linking = useMemo(() => linkingFor({ isSignedIn, waitingLinks }), [isSignedIn, waitingLinks])

  return (
    <AccountContext value={session.account}>
      <NavigationContainer
        ref={navigation}
        linking={linking}
        theme={themeForNavigation}
        documentTitle={DOCUMENT_TITLE}
        onReady={() => setIsReady(true)}
      >
        <OverlayHost>
          <RootStack isSignedIn={isSignedIn} />
          {isSignedIn && <AddToPlanSheet />}
          {isSignedIn && isReady && <WaitingLinkOpener navigation={navigation} />}
          <Toast />
        </OverlayHost>
      </NavigationContainer>
    </AccountContext>
  )
})
