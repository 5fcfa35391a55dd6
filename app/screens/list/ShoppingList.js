import Screen from '../../components/core/Screen'

export default function ShoppingList() {
  return <Screen title='ShoppingList' />
}
