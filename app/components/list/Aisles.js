import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useCallback, useState } from 'react'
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
  rows.flatMap((row, index) => (row.category === rows[index - 1]?.category ? [row] : [HEADINGS[row.category], row]))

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
  const rows = list.rowsOf(weekStart)
  const openRow = rows.find(row => row.id === openId)

  // Kept the same, or the list would draw every row again for each tick.
  const renderItem = useCallback(
    ({ item }) =>
      item.aisle ? <AisleHeading aisle={item.aisle} /> : <ListRow row={item} onOpen={() => setOpenId(item.id)} />,
    [],
  )

  return (
    <>
      <LongList
        data={withHeadings(list.hidesChecked ? rows.filter(row => !isBought(row)) : rows)}
        renderItem={renderItem}
        getItemType={typeOf}
        ListHeaderComponent={header}
        ListEmptyComponent={rows.length > 0 ? ALL_BOUGHT : <NothingToBuy weekStart={weekStart} />}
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
