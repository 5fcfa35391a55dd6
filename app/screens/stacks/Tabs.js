import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'

import FloatingTabBar from '../../components/navigation/FloatingTabBar'
import { TAB_ROUTES } from './routes'

const Tab = createBottomTabNavigator()

export default function Tabs() {
  return (
    <Tab.Navigator tabBar={props => <FloatingTabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TAB_ROUTES.map(({ name, component, title, icon }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ title, tabBarLabel: title, icon }} />
      ))}
    </Tab.Navigator>
  )
}
