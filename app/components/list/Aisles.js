import { compareStructural, computed } from 'mobx'
import { observer } from 'mobx-react-lite'
import { useCallback, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { isBought } from '../../../domain/list/tickState'
import { capitalised } from '../../../domain/text'
import { CATEGORIES } from '../../../domain/vocabulary'
import { useAccount } from '../../context/AccountContext'
import { theme } from '../../style/theme'
import Icon from '../core/Icon'
import LongList from '../core/LongList'
import Text from '../core/Text'
import AddedRecipes from './AddedRecipes'
import { AISLE_ICONS } from './aisleIcons'
import EmptyList from './EmptyList'
import ListRow from './ListRow'
import RowSheet from './RowSheet'

const HEADINGS = Object.fromEntries(CATEGORIES.map(aisle => [aisle, { id: aisle, aisle }]))

const typeOf = item => (item.aisle ? 'heading' : 'row')

const withHeadings = rows =>
  rows.flatMap(({ id, category }, index) =>
    category === rows[index - 1]?.category ? [{ id }] : [HEADINGS[category], { id }],
  )

function outlineOf(week, { hidesChecked }) {
  return withHeadings(hidesChecked ? week.rows.filter(row => !isBought(row)) : week.rows)
}

const LiveRow = observer(function LiveRow({ weekStart, id, onOpen }) {
  const week = useAccount().list.week(weekStart)
  const row = computed(() => week.findRow(id)).get()
  return row && <ListRow row={row} onOpen={onOpen} />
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

/** A week's rows, aisle by aisle, below `header`. */
export default observer(function Aisles({ weekStart, header }) {
  const { list, preferences, sync } = useAccount()
  const week = list.week(weekStart)
  const [openId, setOpenId] = useState(null)
  const openRow = openId && week.findRow(openId)
  // The list is given only the rows' order, so that a tick draws one row and the list measures none.
  const outline = useMemo(
    () => computed(() => outlineOf(week, preferences), { equals: compareStructural }),
    [week, preferences],
  )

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
        data={outline.get()}
        renderItem={renderItem}
        getItemType={typeOf}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyList weekStart={weekStart} />}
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
