import Screen from '../components/core/Screen'

export default function Home() {
  return <Screen title='Home' />
}
