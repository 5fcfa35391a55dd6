import { observableRef } from 'mobx'

import { firstPlannableDate } from '../../domain/plan/nextEmptyDinner'
import { addDays, formatDate, localDateOf, weekStartOf } from '../../domain/weeks'
import makeStore from './makeStore'

/** The device's calendar, observable so that an app left open overnight moves on. */
export default class Calendar {
  now = new Date()

  constructor() {
    makeStore(this, { now: observableRef })
  }

  update() {
    this.now = new Date()
  }

  get today() {
    return localDateOf(this.now)
  }

  get thisWeek() {
    return weekStartOf(this.today)
  }

  get firstPlannableDate() {
    return firstPlannableDate(this.now)
  }

  /** "Thu", or "Thursday" if `long`. The date is added where the weekday alone would mislead. */
  nameDay(date, { long = false } = {}) {
    const weekday = long ? 'dddd' : 'ddd'
    const isWithinAWeek = date >= this.today && date < addDays(this.today, 7)
    return formatDate(date, isWithinAWeek ? weekday : `${weekday} D MMM`)
  }
}
