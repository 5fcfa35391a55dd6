import { reaction } from 'mobx'
import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'

import { useAccount } from '../../context/AccountContext'
import usePages from '../../hooks/usePages'
import EmptyState from '../core/EmptyState'
import ConnectionRow from './ConnectionRow'
import InviteButton from './InviteButton'
import PagedList from './PagedList'
import standingText from './standingText'

const Match = observer(function Match({ person }) {
  const { friends } = useAccount()
  return <ConnectionRow person={person} detail={standingText(friends.standingWith(person), person.mutualFriends)} />
})

export default function PeopleSearch({ query }) {
  const { friends } = useAccount()
  const pages = usePages('/users', { q: query })

  // Each row's buttons follow the store, so it must be as fresh as the matches.
  useEffect(() => {
    friends.refresh()
  }, [friends, query])

  // Blocking takes someone out of the matches, and its Undo puts them back.
  useEffect(
    () =>
      reaction(
        () => friends.blocked.items,
        () => pages.refresh(),
      ),
    [friends, pages],
  )

  return (
    <PagedList
      pages={pages}
      renderItem={({ item }) => <Match person={item} />}
      empty={
        <EmptyState
          icon='account-search-outline'
          title='Nobody by that name'
          message='Try another part of the name. If they are not here yet, send them an invite.'
        >
          <InviteButton />
        </EmptyState>
      }
    />
  )
}
