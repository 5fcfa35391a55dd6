// Draws the README's picture from the demo. Needs Chromium and a built web app.
import sharp from 'sharp'

import { PHONE, startApp } from '../test/support/browser.js'
import { seedDemo } from './demo/seedDemo.js'
import { fromRoot } from './project.js'

const TUESDAY = '2027-03-09'
const SCALE = 1.5
const GAP = 24

const { server, open, close } = await startApp(null, { now: `${TUESDAY}T16:00:00Z` })
const { sam } = await seedDemo(server.url, { today: TUESDAY, passTime: server.passTime })
const [recipe] = await server.clientWith(sam.token).list('/recipes')
const page = await open({ user: sam, deviceScaleFactor: SCALE })

const screens = []
for (const path of ['', `recipes/${recipe.id}`, 'plan', 'list']) {
  await page.goto(path, { waitUntil: 'networkidle' })
  screens.push(await page.screenshot())
}
await close()

const [width, height] = [PHONE.width * SCALE, PHONE.height * SCALE]
const canvas = { width: GAP + screens.length * (width + GAP), height: height + 2 * GAP }
await sharp({ create: { ...canvas, channels: 3, background: '#706b57' } })
  .composite(screens.map((input, index) => ({ input, left: GAP + index * (width + GAP), top: GAP })))
  .webp({ quality: 88 })
  .toFile(fromRoot('docs/screens.webp'))
