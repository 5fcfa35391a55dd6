import { fireEvent, render, screen } from '@testing-library/react-native'
import { View } from 'react-native'

import Touchable from '../../app/components/core/Touchable'

const tap = (timestamp, pageX = 80) =>
  fireEvent.press(screen.getByRole('button'), { nativeEvent: { timestamp, pageX, pageY: 800 } })

test('a second tap in the same place counts on the same control, and not on one that took its place', () => {
  const pressed = []
  const control = name => (
    <View>
      <Touchable key={name} onPress={() => pressed.push(name)} />
    </View>
  )

  render(control('more'))
  tap(0)
  tap(200)
  screen.rerender(control('save'))
  tap(2000)
  screen.rerender(control('plan'))
  tap(2200, 84)
  screen.rerender(control('back'))
  tap(4000)
  screen.rerender(control('elsewhere'))
  tap(4200, 300)

  expect(pressed).toEqual(['more', 'more', 'save', 'back', 'elsewhere'])
})

test('a control that changes when tapped takes a double tap as one, and a later tap as another', () => {
  const onPress = jest.fn()
  render(<Touchable changesWhenTapped onPress={onPress} />)

  tap(10_000)
  tap(10_200)
  expect(onPress).toHaveBeenCalledTimes(1)
  tap(11_000)
  expect(onPress).toHaveBeenCalledTimes(2)
})
