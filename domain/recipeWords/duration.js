import { foldText } from '../text.js'
import { anyOf } from './wordList.js'

const LONGEST_DURATION = 100
const HOUR = 60
const DAY = 24 * HOUR

const DAYS = anyOf('d, day, days, tag, tage, dag, dagen, dagar, jour, jours, día, días, giorno, giorni')
const HOURS = anyOf(`
  h, hr, hrs, hour, hours, std, stunde, stunden, u, uur, uren, heure, heures, hora, horas, ora, ore, t, tim, timme,
  timmar, time, timer, tunti, tuntia, godz, godzina, godziny, hod, óra, saat, ώρα, ώρες, ч, час, часа, часов, 時間, 小时, 시간`)
const MINUTES = anyOf(`
  m, mn, min, mins, minute, minutes, minuten, minuut, minuto, minutos, minuti, minuter, minutter, minuuttia, minut, minuty,
  perc, dk, dakika, λεπτά, мин, минут, минуты, хв, 分, 分钟, 분, '`)

const AMOUNT = `(?:(?:(\\d+) )?(\\d)[/⁄]([2-9])|(\\d+(?:[.,]\\d+)?))`
const PART = new RegExp(`${AMOUNT} ?(?:(${DAYS})|(${HOURS})|${MINUTES})(?![a-z])(?: ?(\\d\\d)$)?`, 'g')
const ISO_DURATION = /^p(?:0+y)?(?:0+m)?(?:([\d.]+)d)?t?(?:([\d.]+)h)?(?:([\d.]+)m)?(?:([\d.]+)s)?$/
const CLOCK = /^(\d+):(\d\d)(?::\d\d)?(?: ?[a-z]+)?$/
const RANGE_MARK = /-|–|—| to | à | bis /

/** The minutes in "PT1H30M", "1 hr 30 mins", "1h30", "1½ Stunden" or "45". A range counts its upper end. */
export function readMinutes(value) {
  if (typeof value !== 'string' && typeof value !== 'number') return null
  const text = foldText(String(value).replace(/[¼½¾]/g, ' $&'))
  if (text.length > LONGEST_DURATION || text.includes('pt-')) return null
  const minutes = Math.round(isoMinutes(text) ?? clockMinutes(text) ?? spokenMinutes(text))
  return minutes > 0 ? minutes : null
}

function isoMinutes(text) {
  const parts = text.match(ISO_DURATION)
  if (!parts) return null
  const [days, hours, minutes, seconds] = parts.slice(1).map(part => Number(part ?? 0))
  return days * DAY + hours * HOUR + minutes + seconds / 60
}

function clockMinutes(text) {
  const parts = text.match(CLOCK)
  return parts && Number(parts[1]) * HOUR + Number(parts[2])
}

function spokenMinutes(text) {
  if (/^\d+$/.test(text)) return Number(text)
  return Math.max(...text.split(RANGE_MARK).map(sumOfParts))
}

function sumOfParts(text) {
  let total = 0
  for (const [, whole = 0, above, below, decimal, days, hours, bareMinutes = 0] of text.trim().matchAll(PART)) {
    const amount = above ? Number(whole) + above / below : Number(decimal.replace(',', '.'))
    total += amount * (days ? DAY : hours ? HOUR : 1) + Number(bareMinutes)
  }
  return total
}
