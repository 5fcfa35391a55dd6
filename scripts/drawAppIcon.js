// Renders every icon and the splash from assets/icon.svg. Run it after changing that drawing.
import sharp from 'sharp'

import { fromRoot } from './project.js'

const CREAM = '#efede3'

// Android masks an adaptive icon down to its middle two thirds, hence that margin.
const ICONS = [
  { file: 'assets/icon.png', size: 1024, ground: CREAM },
  { file: 'assets/adaptive-icon.png', size: 1024, margin: 150 },
  { file: 'assets/splash.png', size: 512 },
  { file: 'assets/favicon.png', size: 64, ground: CREAM },
  { file: 'public/icon-192.png', size: 192, ground: CREAM },
  { file: 'public/icon-512.png', size: 512, ground: CREAM },
]

for (const { file, size, ground, margin = 0 } of ICONS) {
  await sharp(fromRoot('assets/icon.svg'))
    .resize(size - 2 * margin)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: '#0000' })
    .flatten(ground ? { background: ground } : false)
    .toFile(fromRoot(file))
}
