import { siteName } from '../../../domain/links'
import { countOf } from '../../../domain/text'

const DAY = 24 * 60

export function formatMinutes(total) {
  const [days, hours, minutes] = [Math.floor(total / DAY), Math.floor((total % DAY) / 60), total % 60]
  return [days && countOf(days, 'day'), hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ')
}

/** The line under a recipe's title: "35 min · 3 recommendations · example.com". A `caption` leads it. */
export default function factsOf({ totalMinutes, recommendCount, sourceUrl, linkOnly, baseServings }, caption) {
  const facts = [
    caption,
    linkOnly && 'Link only',
    totalMinutes && formatMinutes(totalMinutes),
    recommendCount && countOf(recommendCount, 'recommendation'),
    sourceUrl && siteName(sourceUrl),
  ]
  return facts.filter(Boolean).join(' · ') || countOf(baseServings, 'serving')
}
