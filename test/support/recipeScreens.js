import { befriend } from './actions.js'
import { button, startApp } from './browser.js'
import { startSite } from './site.js'

/** The app, a user called Ada, and a recipe site that the server may read. `routes` are startSite's. */
export async function startWithSite(t, routes) {
  const site = await startSite(routes)
  t.after(site.close)
  const { server, open } = await startApp(t, { env: { IMPORT_HOSTS: site.host } })
  return { server, open, site, ada: await server.signUp('Ada'), soupUrl: `${site.url}/lentil-soup.html` }
}

/** As `startWithSite`, and Ada has a friend called Ben. */
export async function startWithFriend(t) {
  const app = await startWithSite(t)
  const ben = await app.server.signUp('Ben')
  await befriend(app.ada, ben)
  return { ...app, ben }
}

export const onlyRecipe = async user => user.get(`/recipes/${(await user.list('/recipes'))[0].id}`)

export function recipePage(fields) {
  const recipe = { '@type': 'Recipe', recipeInstructions: ['Cook everything together until soft.'], ...fields }
  return `<script type="application/ld+json">${JSON.stringify(recipe)}</script>`
}

export const importPath = params => `import?${new URLSearchParams(params)}`

export const copy = (page, text) => page.evaluate(copied => navigator.clipboard.writeText(copied), text)

export const expectRecipe = (page, name) => page.getByRole('heading', { name, exact: true, level: 1 }).waitFor()

export async function openPlusMenu(page, choice) {
  await button(page, 'Add a recipe').click()
  await button(page.getByRole('dialog'), choice).click()
}

export async function choosePhoto(page, buffer, mimeType = 'image/jpeg') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, /(Add|Change) photo/).click()])
  await chooser.setFiles({ name: 'photo', mimeType, buffer })
}
