import fc from 'fast-check'

import { addDays, addWeeks } from '../../../domain/weeks'
import { newDevice } from '../support/device'
import { addRecipe, MONDAY, newUser } from '../support/people'

const WEEKS = [MONDAY, addWeeks(MONDAY, 1)]
const RECIPES = {
  Pancakes: ['200 g flour', '2 eggs', '300 ml milk'],
  Bread: ['500 g flour', 'salt'],
  Soup: ['2 leeks', '1 egg', '1/3 cup cream'],
}
const HOUR_MS = 3_600_000

const pick = (items, number) => items[number % items.length]
const rowsOn = ({ list }) => WEEKS.flatMap(week => list.week(week).rows)

/** What a user can do. `ledger` records what must therefore be on the server in the end. */
const ACTIONS = {
  plan({ plan, recipes }, number, ledger) {
    ledger.entryIds.add(plan.add(pick(recipes.all, number), { date: addDays(MONDAY, number % 14) }).entry.id)
  },
  move({ plan }, number) {
    const entry = pick(plan.entries, number)
    if (entry) plan.change(entry, { date: addDays(MONDAY, number % 14), servings: 1 + (number % 8) })
  },
  unplan({ plan }, number, ledger) {
    const entry = pick(plan.entries, number)
    if (entry) plan.remove(entry)
    ledger.entryIds.delete(entry?.id)
  },
  addToList({ list, recipes }, number) {
    list.addRecipe(pick(recipes.all, number))
  },
  typeItem({ list }, number, ledger) {
    list.addItems(pick(WEEKS, number), [{ name: pick(['foil', 'eggs', 'Leek'], number), quantity: number % 3 || null }])
    ledger.itemCount += 1
  },
  tick(account, number) {
    const row = pick(rowsOn(account), number)
    if (row) account.list.toggle(row)
  },
  clear({ list }, number) {
    const { undo } = list.clearChecked(pick(WEEKS, number))
    if (number % 5 === 0) undo()
  },
}

/** What can happen to a device. */
const EVENTS = {
  async changeConnection(device, number) {
    device.connection = pick(['online', 'offline', 'offline', 'losing replies'], number)
  },
  restart: device => device.restart(),
  async setClockWrong(device, number) {
    device.clockErrorMs = ((number % 49) - 24) * HOUR_MS
  },
}

const steps = fc.array(
  fc.record({
    device: fc.nat(1),
    name: fc.constantFrom(...Object.keys(ACTIONS), 'plan', 'tick', 'tick', ...Object.keys(EVENTS), 'changeConnection'),
    number: fc.nat(1000),
  }),
  { minLength: 30, maxLength: 50 },
)

async function onItsClock(device, work) {
  const trueNow = Date.now
  Date.now = () => trueNow() + (device.clockErrorMs ?? 0)
  await work().finally(() => (Date.now = trueNow))
}

const fieldsOf = (rows, fields) => rows.map(row => fields.map(field => row[field])).sort()
const ENTRY_FIELDS = ['id', 'recipeId', 'date', 'meal', 'servings']
const ROW_FIELDS = ['id', 'name', 'quantity', 'unit', 'category', 'checked', 'moreToBuy', 'sourceRecipeIds']

async function expectEqualToServer({ plan, list }, user) {
  for (const week of WEEKS) {
    const [entries, rows] = [await user.list(`/plan?weekStart=${week}`), await user.list(`/list?weekStart=${week}`)]
    expect(fieldsOf(plan.entriesOfWeek(week), ENTRY_FIELDS)).toEqual(fieldsOf(entries, ENTRY_FIELDS))
    expect(fieldsOf(list.week(week).rows, ROW_FIELDS)).toEqual(fieldsOf(rows, ROW_FIELDS))
  }
}

async function play(script) {
  const ada = await newUser('Ada')
  for (const [title, lines] of Object.entries(RECIPES)) await addRecipe(ada, title, lines)
  const devices = [await newDevice(ada), await newDevice(ada)]
  const ledger = { entryIds: new Set(), itemCount: 0 }

  for (const { device: index, name, number } of script) {
    const device = devices[index]
    await onItsClock(device, async () => {
      if (name in ACTIONS) ACTIONS[name](device.account, number, ledger)
      else await EVENTS[name](device, number)
      await device.sync()
    })
  }

  for (const device of [...devices, ...devices]) {
    device.connection = 'online'
    expect(await device.sync()).toBeNull()
  }
  for (const device of devices) {
    await expectEqualToServer(device.account, ada)
    device.connection = 'offline'
    await device.restart()
    await expectEqualToServer(device.account, ada)
    device.stores.stop()
  }

  const { weeks } = await ada.get('/sync')
  expect(weeks.flatMap(week => week.entries.map(entry => entry.id)).sort()).toEqual([...ledger.entryIds].sort())
  expect(weeks.flatMap(week => week.list.manualItems)).toHaveLength(ledger.itemCount)
}

test('two devices end equal to the server, with nothing lost or doubled, whatever goes wrong on the way', async () => {
  await fc.assert(fc.asyncProperty(steps, play), { seed: 20270308, numRuns: 20, endOnFailure: true })
})

test('the later tap wins although its device is a day slow and the earlier one arrives last', async () => {
  const ada = await newUser('Ada')
  await ada.post('/list/items', { weekStart: MONDAY, name: 'foil' })
  const [early, late] = [await newDevice(ada), await newDevice(ada)]
  const toggleFoil = ({ account }) => account.list.toggle(account.list.week(MONDAY).rows[0])

  early.connection = 'offline'
  toggleFoil(early)
  toggleFoil(early)
  await early.sync()
  late.clockErrorMs = -24 * HOUR_MS
  await onItsClock(late, async () => {
    // Two taps in one instant are stamped a millisecond apart, so let the server's clock get past the second.
    const lastEarlyTap = (await early.storage.read('queue')).at(-1)[1].changedAt
    while ((await ada.get('/sync')).serverTime <= lastEarlyTap);
    await late.sync()
    toggleFoil(late)
    await late.sync()
  })
  early.connection = 'online'
  await early.sync()

  expect(early.account.list.week(MONDAY).rows.map(row => row.checked)).toEqual([true])
})
