import { execFile } from 'node:child_process'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

import { addDays, localDateOf, weekdayOf, weekStartOf } from '../../domain/weeks.js'
import { SetupError } from '../../server/SetupError.js'
import { MINUTE } from '../../server/time.js'
import { RECIPES } from './recipes.js'
import { AUTHORS, DEEDS, FRIENDSHIPS, PASSWORD, PEOPLE, WAITING_REQUESTS } from './story.js'

const BETWEEN_DEEDS = 50 * MINUTE
const PAINTER = fileURLToPath(new URL('pictures/paint.js', import.meta.url))

/**
 * Makes the sample accounts on the server at `url`, through its API, in place of any from an earlier run. Resolves to
 * them by key, each with the user's fields, `token` and `password`. `passTime(milliseconds)` moves the server's clock,
 * so that the activity is spread over the last day; the clock ends where it began.
 */
export async function seedDemo(url, { today = localDateOf(new Date()), passTime = () => {} } = {}) {
  const photos = await paintPhotos()
  passTime(-DEEDS.length * BETWEEN_DEEDS)
  const people = await mapValues(PEOPLE, (person, key) => signUp(url, key, person, photos[key]))
  const recipes = {}
  await mapValues(AUTHORS, async (dishes, author) => {
    const { call } = people[author]
    for (const dish of dishes) {
      recipes[dish] = await call('POST /recipes', { ...RECIPES[dish], imageUrl: await upload(call, photos[dish]) })
    }
  })

  const ask = (from, to) => people[from].call('POST /friends', { userId: people[to].id })
  for (const [from, to] of FRIENDSHIPS) await people[to].call(`POST /friends/${(await ask(from, to)).id}/accept`)
  for (const [from, to] of WAITING_REQUESTS) await ask(from, to)

  const actions = actionsOn(recipes, today)
  for (const [who, action, ...details] of DEEDS) {
    await actions[action](people[who].call, ...details)
    passTime(BETWEEN_DEEDS)
  }
  return people
}

function actionsOn(recipes, today) {
  const weekStart = weekStartOf(today)

  return {
    favourite: (call, dish) => call(`PUT /recipes/${recipes[dish].id}/favourite`),
    planWeek: call => call('POST /plan/auto', { weekStart }),
    plan(call, dish, daysAhead) {
      const date = addDays(weekStart, (weekdayOf(today) - 1 + daysAhead) % 7)
      return call('POST /plan', { recipeId: recipes[dish].id, date, meal: 'dinner' })
    },
    async collect(call, name, dish) {
      const { items } = await call('GET /collections')
      const collection = items.find(item => item.name === name) ?? (await call('POST /collections', { name }))
      await call(`PUT /collections/${collection.id}/recipes/${recipes[dish].id}`)
    },
  }
}

async function signUp(url, key, { name, isPlanPrivate }, photo) {
  const guest = callerOf(url)
  const signIn = { email: `${key}@sample.example`, password: PASSWORD }
  const earlier = await guest('POST /auth/login', signIn).catch(() => null)
  if (earlier) await callerOf(url, earlier.token)('DELETE /account', { password: PASSWORD })

  const { token } = await guest('POST /auth/signup', { ...signIn, displayName: `${name} (sample)` })
  const call = callerOf(url, token)
  const user = await call('PATCH /account', {
    avatarUrl: photo ? await upload(call, photo) : null,
    planVisibility: isPlanPrivate ? 'private' : 'friends',
  })
  return { ...user, token, password: PASSWORD, call }
}

async function paintPhotos() {
  const { stdout } = await promisify(execFile)(process.execPath, [PAINTER], { maxBuffer: Infinity })
  return JSON.parse(stdout)
}

async function upload(call, photo) {
  return (await call('POST /images', Buffer.from(photo, 'base64'))).url
}

function callerOf(url, token) {
  return async (route, body = {}) => {
    const [method, path] = route.split(' ')
    const isPhoto = Buffer.isBuffer(body)
    const reply = await fetch(url + path, {
      method,
      headers: {
        'content-type': isPhoto ? 'image/jpeg' : 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      ...(method !== 'GET' && { body: isPhoto ? body : JSON.stringify(body) }),
    })
    const answer = reply.status === 204 ? null : await reply.json()
    if (!reply.ok) throw new SetupError(`The samples could not be made. ${route}: ${answer.message}`)
    return answer
  }
}

async function mapValues(object, change) {
  return Object.fromEntries(
    await Promise.all(Object.entries(object).map(async ([key, value]) => [key, await change(value, key)])),
  )
}
