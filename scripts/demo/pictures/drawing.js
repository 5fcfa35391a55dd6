// Every dish is seen from above, and drawn around the origin.

export const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('')

export const at = (x, y, shape, { turn = 0, scale = 1 } = {}) =>
  `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${shape}</g>`

export const disc = (radius, fill, opacity = 1) => `<circle r="${radius}" fill="${fill}" opacity="${opacity}"/>`

export const oval = (rx, ry, fill, opacity = 1) =>
  `<ellipse rx="${rx}" ry="${ry}" fill="${fill}" opacity="${opacity}"/>`

export const slab = (width, height, corner, fill) =>
  `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`

export const patch = (path, fill) => `<path d="${path}" fill="${fill}"/>`

export const line = (path, colour, width, opacity = 1) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" opacity="${opacity}"/>`

export const ring = (radius, colour, width) =>
  `<circle r="${radius}" fill="none" stroke="${colour}" stroke-width="${width}"/>`

/** `filter` is one of FILTERS' ids. */
export const through = (filter, shape) => `<g filter="url(#${filter})">${shape}</g>`

const shadow = (id, drop, blur, opacity) =>
  `<filter id="${id}" x="-15%" y="-15%" width="130%" height="130%" color-interpolation-filters="sRGB">
    <feDropShadow dx="${drop * 0.6}" dy="${drop}" stdDeviation="${blur}" flood-color="#2b1a0c" flood-opacity="${opacity}"/>
  </filter>`

export const FILTERS = `
  ${shadow('raised', 16, 14, 0.35)}
  ${shadow('resting', 4, 3, 0.35)}
  <filter id="soft" x="-15%" y="-15%" width="130%" height="130%"><feGaussianBlur stdDeviation="9"/></filter>
  <filter id="uneven" x="-15%" y="-15%" width="130%" height="130%" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency="0.016" numOctaves="2"/>
    <feDisplacementMap in="SourceGraphic" scale="26" xChannelSelector="R" yChannelSelector="G"/>
  </filter>`

// Stands in for chance, so that a dish comes out the same each time.
const wobble = number => Math.abs(Math.sin(number * 12.9898) * 43758.5453) % 1

const GOLDEN_ANGLE = 2.39996

/** Spreads copies of a shape over a circle, evenly but not neatly. */
export function scatter(count, radius, shape) {
  const seed = shape.length + count
  const copies = times(count, index => {
    const angle = seed + index * GOLDEN_ANGLE + wobble(seed + index) * 0.5
    const distance = radius * Math.sqrt((index + 0.3 + wobble(seed - index) * 0.6) / count)
    const pose = { turn: wobble(seed * 3 + index) * 360, scale: 0.8 + wobble(seed * 7 + index) * 0.35 }
    return at(Math.cos(angle) * distance, Math.sin(angle) * distance, shape, pose)
  })
  return `<g>${copies}</g>`
}

export const strew = (count, radius, shape) => through('resting', scatter(count, radius, shape))

export const around = (count, radius, shape, start = 0) =>
  times(count, index => at(0, 0, at(radius, 0, shape), { turn: start + (360 * index) / count }))
