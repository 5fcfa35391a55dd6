import Screen from '../../components/core/Screen'

export default function MealPlan() {
  return <Screen title='MealPlan' />
}
