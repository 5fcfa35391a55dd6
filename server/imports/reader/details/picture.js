import { decodeHTMLAttribute } from 'entities'
import { LIMITS } from '../../../../domain/limits.js'
import { metaContent } from '../page/elements.js'

const NARROWEST_PHOTO = 300
const NARROWEST_FULL_SIZE = 700
const WIDTH_IN_NAME = /(?:[-_/](?=\d{2,4}x\d{2,4}\b)|[?&](?:w|width|resize|fit)=)(\d+)/
const NOT_A_PHOTO = /logo|icon|avatar|placeholder|\.(?:svg|gif)(?:\?|$)/i

/** The address of the picture that the data names, else the one for sharing, else the first photo under the title. */
export function findPicture(page, stated, url) {
  const usable = addresses => addresses.map(address => absolute(address, url)).find(Boolean)
  const shared = () => [metaContent(page, 'og:image'), metaContent(page, 'twitter:image')]
  const isThumbnail = address => Number(address.match(WIDTH_IN_NAME)?.[1]) < NARROWEST_FULL_SIZE
  const fullSize = stated.pictures.filter(address => !isThumbnail(address))
  return usable(fullSize) ?? usable(shared()) ?? usable(stated.pictures) ?? usable(photosUnderTitle(page)) ?? null
}

function photosUnderTitle(page) {
  const title = page.elements.findIndex(element => element.tag === 'h1')
  return page.elements
    .slice(title + 1)
    .filter(({ tag, attributes }) => tag === 'img' && !(parseInt(attributes.width) < NARROWEST_PHOTO))
    .map(({ attributes }) => attributes['data-src'] ?? attributes['data-lazy-src'] ?? attributes.src)
    .filter(address => !NOT_A_PHOTO.test(address))
}

function absolute(address, base) {
  if (!address?.trim() || /(?<!&)#/.test(address) || !URL.canParse(address, base)) return null
  const { protocol, href } = new URL(decodeHTMLAttribute(address), base)
  return /^https?:$/.test(protocol) && href.length <= LIMITS.url ? href : null
}
