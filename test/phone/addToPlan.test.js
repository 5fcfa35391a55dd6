import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { launchApp, press, setAirplaneMode, type } from './support/app'
import { addRecipe, MONDAY, newUser } from './support/people'

const planOf = async user => (await user.list(`/plan?weekStart=${MONDAY}`)).map(({ date, meal }) => `${date} ${meal}`)

const expectPlan = (user, slots) => waitFor(async () => expect(await planOf(user)).toEqual(slots))

test("one tap plans a friend's recipe and lists it, and the sheet moves it", async () => {
  const [ada, ben] = await Promise.all([newUser('Ada'), newUser('Ben')])
  await ben.post(`/friends/${(await ada.post('/friends', { userId: ben.id })).id}/accept`)
  const dal = await addRecipe(ben, 'Dal', ['300 g red lentils', '2 onions'])
  await ben.put(`/recipes/${dal.id}/favourite`)
  await launchApp({ user: ada })

  await press('Add to plan · Mon')
  expect(screen.getByText('Planned for Monday dinner')).toBeOnTheScreen()
  await press('Change')
  await expectPlan(ada, ['2027-03-08 dinner'])

  await press('Wednesday 10 March: free', 'radio')
  await press('Lunch', 'radio')
  await press('Move to Wed')
  await expectPlan(ada, ['2027-03-10 lunch'])

  await press('Plan', 'tab')
  expect(await screen.findByRole('link', { name: 'Dal, Lunch · 4 servings' })).toBeOnTheScreen()
  await press('Build list')
  expect(await screen.findByRole('checkbox', { name: 'red lentils 300 g' })).not.toBeChecked()
})

test('in airplane mode a meal is planned, ticked and added to, and all of it outlasts a restart', async () => {
  const ada = await newUser('Ada')
  await addRecipe(ada, 'Pancakes', ['200 g flour'])
  await launchApp({ user: ada })
  await press('Plan', 'tab')
  await screen.findByRole('button', { name: 'Plan my week' })

  await setAirplaneMode(true)
  await press('Add dinner on Tuesday')
  await press('Plan Pancakes')
  await press('List', 'tab')
  await press('flour 200 g', 'checkbox')
  await type('Add an item', 'foil')
  fireEvent(screen.getByLabelText('Add an item'), 'submitEditing')
  await screen.findByRole('checkbox', { name: 'foil' })

  await launchApp()
  await press('List', 'tab')
  expect(await screen.findByRole('checkbox', { name: 'flour 200 g' })).toBeChecked()
  await setAirplaneMode(false)

  await waitFor(async () => {
    const rows = await ada.list(`/list?weekStart=${MONDAY}`)
    expect(rows.map(({ name, checked }) => [name, checked])).toEqual([
      ['flour', true],
      ['foil', false],
    ])
  })
  await expectPlan(ada, ['2027-03-09 dinner'])
})
