import { useNavigation } from '@react-navigation/native'
import { compareStructural, computed } from 'mobx'
import { observer } from 'mobx-react-lite'
import { useCallback, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { isBought } from '../../../domain/list/tickState'
import { capitalised } from '../../../domain/text'
import { CATEGORIES } from '../../../domain/vocabulary'
import { useAccount } from '../../context/AccountContext'
import { theme } from '../../style/theme'
import Button from '../core/Button'
import EmptyState from '../core/EmptyState'
import Icon from '../core/Icon'
import LongList from '../core/LongList'
import Text from '../core/Text'
import AddedRecipes from './AddedRecipes'
import { AISLE_ICONS } from './aisleIcons'
import ListRow from './ListRow'
import RowSheet from './RowSheet'

const HEADINGS = Object.fromEntries(CATEGORIES.map(aisle => [aisle, { id: aisle, aisle }]))

const typeOf = item => (item.aisle ? 'heading' : 'row')

const withHeadings = rows =>
  rows.flatMap(({ id, category }, index) =>
    category === rows[index - 1]?.category ? [{ id }] : [HEADINGS[category], { id }],
  )

function outlineOf(list, weekStart) {
  const rows = list.rowsOf(weekStart)
  return {
    items: withHeadings(list.hidesChecked ? rows.filter(row => !isBought(row)) : rows),
    hasRows: rows.length > 0,
  }
}

const rowOf = (list, weekStart, id) => list.rowsOf(weekStart).find(row => row.id === id)

const LiveRow = observer(function LiveRow({ weekStart, id, onOpen }) {
  const { list } = useAccount()
  const row = computed(() => rowOf(list, weekStart, id)).get()
  return row ? <ListRow row={row} onOpen={() => onOpen(id)} /> : null
})

function AisleHeading({ aisle }) {
  return (
    <View style={styles.heading}>
      <Icon name={AISLE_ICONS[aisle]} color='terracotta' style={styles.icon} />
      <Text variant='name' level={2}>
        {capitalised(aisle)}
      </Text>
    </View>
  )
}

function NothingToBuy({ weekStart }) {
  const navigation = useNavigation()

  return (
    <EmptyState icon='cart-outline' title='Nothing to buy yet' message='Plan a meal, and its ingredients appear here.'>
      <Button
        title='Plan a meal'
        icon='calendar-plus'
        onPress={() => navigation.navigate('Plan', { week: weekStart })}
      />
    </EmptyState>
  )
}

const ALL_BOUGHT = <EmptyState icon='check' title='That’s everything' message='Every item on this list is checked.' />

/** A week's rows, aisle by aisle, below `header`. */
export default observer(function Aisles({ weekStart, header }) {
  const { list, sync } = useAccount()
  const [openId, setOpenId] = useState(null)
  const openRow = openId && rowOf(list, weekStart, openId)
  // The list is given only the rows' order, so that a tick draws one row and the list measures none.
  const outline = useMemo(
    () => computed(() => outlineOf(list, weekStart), { equals: compareStructural }),
    [list, weekStart],
  )
  const { items, hasRows } = outline.get()

  const renderItem = useCallback(
    ({ item }) =>
      item.aisle ? (
        <AisleHeading aisle={item.aisle} />
      ) : (
        <LiveRow weekStart={weekStart} id={item.id} onOpen={setOpenId} />
      ),
    [weekStart],
  )

  return (
    <>
      <LongList
        data={items}
        renderItem={renderItem}
        getItemType={typeOf}
        ListHeaderComponent={header}
        ListEmptyComponent={hasRows ? ALL_BOUGHT : <NothingToBuy weekStart={weekStart} />}
        ListFooterComponent={<AddedRecipes weekStart={weekStart} />}
        onRefresh={sync.refresh}
      />
      {openRow && <RowSheet row={openRow} onClose={() => setOpenId(null)} />}
    </>
  )
})

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingTop: theme.space.gutter,
    paddingBottom: 2,
  },
  icon: { width: 26, textAlign: 'center' },
})
