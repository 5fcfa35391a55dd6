import SlotPicker from '../plan/SlotPicker'

export const planRoutes = [
  { name: 'SlotPicker', component: SlotPicker, title: 'Pick a recipe', path: 'plan/pick', rises: true },
]
