import { Component } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { reportFault } from '../../platform/crashReports'
import { theme } from '../../style/theme'
import Button from './Button'
import EmptyState from './EmptyState'

/** Stands in for the app when a screen throws. The stores lie outside it, so Retry loses no unsent change. */
export default class CrashBoundary extends Component {
  state = { hasCrashed: false }

  static getDerivedStateFromError() {
    return { hasCrashed: true }
  }

  componentDidCatch(error, { componentStack }) {
    reportFault(error, `A screen failed to render: ${componentStack}`)
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children

    return (
      <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
        <EmptyState
          icon='pot-steam-outline'
          title='Something boiled over'
          message='Your recipes, plan and list are safe.'
        >
          <Button title='Retry' onPress={() => this.setState({ hasCrashed: false })} />
        </EmptyState>
      </ScrollView>
    )
  }
}

const styles = StyleSheet.create({
  screen: { backgroundColor: theme.colors.page },
  content: { flexGrow: 1, justifyContent: 'center' },
})
