import { readFileSync } from 'node:fs'

import { filesAt, fromRoot } from './project.js'

export const readFromIconSet = file => readFileSync(new URL(import.meta.resolve(`@mdi/font/${file}`)))

/** The code point of each Material Design Icon whose name stands in quotes somewhere in the app. */
export function findUsedIcons() {
  const source = filesAt(fromRoot('app'))
    .map(file => readFileSync(file, 'utf8'))
    .join('\n')
  const quoted = new Set(source.match(/(?<=')[\w-]+(?=')/g))
  const rules = String(readFromIconSet('css/materialdesignicons.css')).matchAll(
    /mdi-([\w-]+)::before {\s*content: "\\(\w+)"/g,
  )

  return Object.fromEntries(
    [...rules].filter(([, name]) => quoted.has(name)).map(([, name, hex]) => [name, parseInt(hex, 16)]),
  )
}
