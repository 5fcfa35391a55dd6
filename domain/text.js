// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ', '’': "'" }

/** Text as search compares it: no case, no accents, single spaces. */
export function foldText(text) {
  // Most text has no accents, and the page reader folds a great deal of it.
  if (/^[ -~]*$/.test(text)) return text.toLowerCase().replace(/ {2,}/g, ' ').trim()

  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđıς’]/g, letter => PLAIN_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim()
}

export function compareText(a, b) {
  return a < b ? -1 : Number(a > b)
}

/** "1 recipe", "3 recipes". For the app's own words, all of which take a plain s. */
export function countOf(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`
}

/** "Ada, Ben and Cy". */
export function joinWithAnd(parts) {
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ')
}

export function capitalised(text) {
  return text.charAt(0).toUpperCase() + text.slice(1)
}
