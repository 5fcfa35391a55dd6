import BlockedPeople from '../friends/BlockedPeople'
import FriendCollection from '../friends/FriendCollection'
import FriendProfile from '../friends/FriendProfile'
import Friends from '../friends/Friends'
import Invite from '../friends/Invite'

export const friendRoutes = [
  { name: 'Friends', component: Friends, title: 'Friends', path: 'friends' },
  { name: 'FriendProfile', component: FriendProfile, title: 'Profile', path: 'people/:id' },
  {
    name: 'FriendCollection',
    component: FriendCollection,
    title: 'Collection',
    path: 'people/:personId/collections/:id',
  },
  {
    name: 'Invite',
    component: Invite,
    title: 'Invite',
    path: 'invite/:token',
    rises: true,
    waits: true,
    identify: ({ token }) => token,
  },
  { name: 'BlockedPeople', component: BlockedPeople, title: 'Blocked people', path: 'blocked' },
]
