// Prints every picture as base64 JPEG, by name. It is a process of its own because the server, rightly, stops sharp
// from reading SVG anywhere in its process.
import sharp from 'sharp'

import { PEOPLE } from '../story.js'
import { DISHES } from './dishes.js'
import { portrait } from './portrait.js'

const portraits = Object.entries(PEOPLE)
  .filter(([, { looks }]) => looks)
  .map(([key, { looks }]) => [key, portrait(looks)])

const photos = await Promise.all(
  [...Object.entries(DISHES), ...portraits].map(async ([name, svg]) => {
    const photo = await sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer()
    return [name, photo.toString('base64')]
  }),
)

console.log(JSON.stringify(Object.fromEntries(photos)))
