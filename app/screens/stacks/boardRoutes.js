import BoardReturn from '../boards/BoardReturn'
import Boards from '../boards/Boards'

export const boardRoutes = [
  { name: 'Boards', component: Boards, title: 'Pin boards', path: 'boards' },
  { name: 'BoardReturn', component: BoardReturn, title: 'Pin boards', path: 'boards/return', waits: true },
]
