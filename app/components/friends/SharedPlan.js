import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { capitalised } from '../../../domain/text'
import { formatDate } from '../../../domain/weeks'
import { useApp } from '../../context/AppContext'
import usePages from '../../hooks/usePages'
import { theme } from '../../style/theme'
import EmptyState from '../core/EmptyState'
import SectionTitle from '../core/SectionTitle'
import RecipeRow from '../recipe/RecipeRow'
import PagedList from './PagedList'

/** This week of a friend's plan, day by day. */
export default observer(function SharedPlan({ personId }) {
  const { calendar } = useApp()
  const pages = usePages(`/users/${personId}/plan`, { weekStart: calendar.thisWeek })
  const { items: meals } = pages
  const { today } = calendar

  const renderMeal = ({ item: { date, meal, recipe }, index }) => (
    <>
      {meals?.[index - 1]?.date !== date && (
        <SectionTitle level={3} color={date === today ? 'brick' : 'olive'} style={styles.day}>
          {formatDate(date, date === today ? '[Today], dddd' : 'dddd D MMMM')}
        </SectionTitle>
      )}
      <RecipeRow recipe={recipe} caption={capitalised(meal)} />
    </>
  )

  return (
    <PagedList
      pages={pages}
      renderItem={renderMeal}
      empty={
        <EmptyState
          icon='calendar-blank-outline'
          title='Nothing planned this week'
          message='Favourites is a good place to look instead.'
        />
      }
    />
  )
})

const styles = StyleSheet.create({
  day: { paddingTop: theme.space.gutter },
})
