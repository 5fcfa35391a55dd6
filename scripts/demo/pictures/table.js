import { at, disc, FILTERS, line, oval, ring, scatter, slab, strew, through, times } from './drawing.js'

const CHINA = '#fdfbf5'

export const plate = (rim = '#e9e3d3') =>
  through('raised', disc(345, CHINA)) + ring(333, rim, 5) + disc(278, '#ede8db') + at(3, 5, disc(273, CHINA))

export const bowl = glaze => through('raised', disc(330, glaze)) + disc(312, CHINA) + disc(290, '#e6dfcd')

export const skillet =
  through('raised', at(0, 0, at(470, 0, slab(330, 74, 37, '#2f2c2a')), { turn: 24 }) + disc(340, '#2f2c2a')) +
  ring(322, '#4a4643', 7)

export const tray =
  through('raised', slab(860, 620, 56, '#33566e')) + slab(836, 596, 46, CHINA) + slab(780, 540, 36, '#e9c98a')

/** Something that fills a vessel, mottled with a darker and a lighter shade. */
export const pool = (radius, colour, dark, light) =>
  disc(radius, dark) +
  at(2, 4, disc(radius - 9, colour)) +
  through(
    'soft',
    scatter(22, radius - 50, oval(30, 18, dark, 0.55)) + scatter(19, radius - 50, oval(34, 16, light, 0.7)),
  )

const spoon =
  through('resting', at(0, 90, slab(22, 330, 11, '#c9a35c')) + at(0, -120, oval(44, 64, '#c9a35c'))) +
  at(-3, -124, oval(33, 52, '#e0c17f'))

const napkin = stripe =>
  through('resting', slab(480, 720, 8, '#f7f2e6')) +
  times(3, index => line(`M${index * 20 - 212}-358V358M${212 - index * 20}-358V358`, stripe, index === 1 ? 10 : 4, 0.8))

/** A whole picture: the dish on a table, with a napkin, a spoon and some `spare` of an ingredient. */
export function onTable({ wood, stripe, spare, dish }) {
  const planks = times(5, index => line(`M-600 ${index * 176 - 330}H600`, '#000', 3, 0.07))

  return `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600" viewBox="-600 -400 1200 800">
    <defs>${FILTERS}</defs>
    ${slab(1200, 800, 0, wood)}${planks}
    ${at(-350, 150, napkin(stripe), { turn: -16 })}
    ${at(-480, 60, spoon, { turn: -10 })}
    ${at(480, 250, strew(4, 120, spare))}${at(-470, -310, strew(2, 80, spare))}
    ${dish}
  </svg>`
}
