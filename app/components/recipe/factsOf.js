import { siteName } from '../../../domain/links'
import { countOf } from '../../../domain/text'

export function formatMinutes(total) {
  const [hours, minutes] = [Math.floor(total / 60), total % 60]
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ')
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
