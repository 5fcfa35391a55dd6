import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'

import { fromRoot } from '../../scripts/project.js'
import { findUsedIcons } from '../../scripts/usedIcons.js'

test('the icon font holds every icon that the app names', () => {
  const cut = JSON.parse(readFileSync(fromRoot('assets/icons.json')))
  const missing = Object.keys(findUsedIcons()).filter(name => !(name in cut))

  assert.deepEqual(missing, [], `Run node scripts/cutIconFont.js to add ${missing.join(', ')}`)
})
