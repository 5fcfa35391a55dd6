import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addRecipe, PICTURE, uploadPicture } from '../support/actions.js'
import { button, expectText, field } from '../support/browser.js'
import { eventually } from '../support/eventually.js'
import { choosePhoto, expectRecipe, onlyRecipe, startWithSite } from '../support/recipeScreens.js'

test('Save waits for a photo that is on its way, and a file that is no picture is refused', async t => {
  const { ada, open } = await startWithSite(t)
  const page = await open({ user: ada, path: 'write' })
  await field(page, 'Title').fill('Soup')

  await choosePhoto(page, Buffer.from('Dear diary'))
  await page
    .getByRole('alert')
    .getByText(/not a picture/)
    .waitFor()
  let letThrough
  await page.route(/\/images$/, route => (letThrough = () => route.continue()))
  await choosePhoto(page, PICTURE)
  await expectText(page, 'Uploading…')
  await page.getByRole('button', { name: 'Save', exact: true, disabled: true }).waitFor()
  await eventually(() => letThrough())
  await button(page, 'Save').click()

  await expectRecipe(page, 'Soup')
  assert.match((await onlyRecipe(ada)).imageUrl, /^\/images\//)
})

test("a recipe's photo is removed", async t => {
  const { ada, open } = await startWithSite(t)
  const { id } = await addRecipe(ada, 'Soup', [], { imageUrl: await uploadPicture(ada) })
  const page = await open({ user: ada, path: `recipes/${id}` })

  await button(page, 'Edit').click()
  await button(page, 'Remove photo').click()
  await button(page, 'Save').click()

  await expectText(page, 'Changes saved')
  assert.equal((await onlyRecipe(ada)).imageUrl, null)
})
