import { addRecipe } from './actions.js'
import { button, sheet, startApp } from './browser.js'

/** As `startApp`, with a signed-up user for each name, under their first name in lower case. */
export async function startAppWith(t, names) {
  const app = await startApp(t)
  const users = await Promise.all(
    names.map(async name => [name.split(' ')[0].toLowerCase(), await app.server.signUp(name)]),
  )
  return { ...app, ...Object.fromEntries(users) }
}

export async function addFavourite(user, ...recipeFields) {
  const recipe = await addRecipe(user, ...recipeFields)
  return user.put(`/recipes/${recipe.id}/favourite`)
}

const withText = testId => (page, hasText) => page.getByTestId(testId).filter({ hasText, visible: true })

export const feedCard = withText('feed-card')

export const personRow = withText('person-row')

export const recipeRow = withText('recipe-row')

export const searchBox = (page, name) => page.getByRole('searchbox', { name })

/** Scrolls what is in the middle of the screen until the locator shows. */
export async function scrollTo(page, locator) {
  await page.mouse.move(195, 450)
  for (let turns = 0; turns < 300 && !(await locator.isVisible()); turns++) {
    await page.mouse.wheel(0, 600)
    await page.evaluate(() => new Promise(requestAnimationFrame))
  }
  await locator.scrollIntoViewIfNeeded()
}

export const search = (page, words) => searchBox(page, 'Find people by name').fill(words)

/** Opens the menu about a person, and chooses from it. */
export async function choose(page, name, choice) {
  await button(page, `More about ${name}`).click()
  await button(sheet(page), choice).click()
}
