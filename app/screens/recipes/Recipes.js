import Screen from '../../components/core/Screen'

export default function Recipes() {
  return <Screen title='Recipes' />
}
