import { computedStruct, observableRef } from 'mobx'
import { createRef } from 'react'
import { Animated } from 'react-native'

import makeStore from '../../store/makeStore'

/** The dragged card's width, and where the finger holds it from its corner. */
export const CARD = { width: 220, x: 32, y: 80 }

const EDGE = 56
const SCROLL_STEP = 8
const FRAME_MS = 16

const boxOf = view =>
  new Promise(resolve => view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })))

const holds = (box, { x, y }) => x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height

/** A meal on its way across the week: where the finger is, which slot lies under it, and scrolling at the edges. */
export default class MealDrag {
  entry = null
  zone = null
  /** For the visible area, and for its ScrollView. */
  frame = createRef()
  scroller = createRef()
  /** The dragged card, from the corner of the frame. */
  position = new Animated.ValueXY()

  #zones = new Set()
  #layout = null
  #finger = null
  #scrolled = 0
  #timer
  #coveredBelow

  /** The tab bar covers `coveredBelow` of the frame. */
  constructor({ coveredBelow }) {
    this.#coveredBelow = coveredBelow
    makeStore(this, {
      entry: observableRef,
      zone: observableRef,
      target: computedStruct,
      frame: false,
      scroller: false,
      position: false,
    })
  }

  /** The slot that a drop would fill. Anywhere on a day but its slots, the meal stays the same. */
  get target() {
    return this.entry && this.zone && { date: this.zone.date, meal: this.zone.meal ?? this.entry.meal }
  }

  /** A zone is `{view, date, meal?}`. Returns how to withdraw it. */
  offer(zone) {
    this.#zones.add(zone)
    return () => this.#zones.delete(zone)
  }

  noteScroll(event) {
    this.#scrolled = event.nativeEvent.contentOffset.y
  }

  async start(entry, finger) {
    this.entry = entry
    this.#finger = finger
    const scrolled = this.#scrolled
    const [frame, ...zones] = await Promise.all([
      boxOf(this.frame.current),
      ...[...this.#zones].map(async zone => ({ ...zone, box: await boxOf(zone.view) })),
    ])
    if (this.entry !== entry) return

    this.#layout = { frame, zones, scrolled, startY: finger.y }
    this.#timer = setInterval(this.scrollAtEdges, FRAME_MS)
    this.move(this.#finger)
  }

  move(finger) {
    this.#finger = finger
    if (!this.#layout) return

    const { frame, zones, scrolled } = this.#layout
    const point = { x: finger.x, y: finger.y + this.#scrolled - scrolled }
    const under = holds(frame, finger) ? zones.filter(zone => holds(zone.box, point)) : []
    this.zone = under.find(zone => zone.meal) ?? under[0] ?? null
    const x = Math.max(0, Math.min(finger.x - frame.x - CARD.x, frame.width - CARD.width))
    this.position.setValue({ x, y: finger.y - frame.y - CARD.y })
  }

  scrollAtEdges() {
    const { frame, startY } = this.#layout
    const { y } = this.#finger
    // A meal picked up near an edge must first be pulled towards it.
    const isAtTop = y < Math.min(frame.y + EDGE, startY)
    const isAtBottom = y > Math.max(frame.y + frame.height - this.#coveredBelow - EDGE, startY)
    if (isAtTop || isAtBottom) {
      const top = Math.max(0, this.#scrolled + (isAtTop ? -SCROLL_STEP : SCROLL_STEP))
      this.scroller.current.scrollTo({ y: top, animated: false })
    }
    this.move(this.#finger)
  }

  stop() {
    clearInterval(this.#timer)
    this.#layout = null
    this.entry = null
    this.zone = null
  }
}
