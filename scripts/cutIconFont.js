// Cuts the app's icon font from the whole set, which is a hundred times its size. Run it after using another icon.
import { writeFileSync } from 'node:fs'
import subsetFont from 'subset-font'

import { fromRoot } from './project.js'
import { findUsedIcons, readFromIconSet } from './usedIcons.js'

const icons = findUsedIcons()
const glyphs = String.fromCodePoint(...Object.values(icons))

writeFileSync(
  fromRoot('assets/icons.ttf'),
  await subsetFont(readFromIconSet('fonts/materialdesignicons-webfont.ttf'), glyphs),
)
writeFileSync(fromRoot('assets/icons.json'), `${JSON.stringify(icons, null, 2)}\n`)
