import { at, disc, line, oval, slab } from './drawing.js'

export function portrait({ ground, skin, hair, shirt, isHairLong }) {
  const eye = disc(6, '#292521')

  return `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="300" viewBox="-150 -150 300 300">
    ${slab(300, 300, 0, ground)}
    ${isHairLong ? at(0, 10, slab(176, 220, 84, hair)) : at(0, -34, oval(76, 70, hair))}
    ${at(0, 166, oval(116, 84, shirt))}${at(0, 70, slab(48, 70, 24, skin))}${oval(64, 74, skin)}
    ${at(-12, -58, oval(60, 28, hair), { turn: -14 })}
    ${at(-24, 2, eye)}${at(24, 2, eye)}${line('M-20 32Q0 48 20 32', '#8a3a26', 6)}
  </svg>`
}
