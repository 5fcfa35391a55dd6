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

  /** Whether the weekday alone says which day is meant. */
  isNear(date) {
    return date >= this.today && date < addDays(this.today, 7)
  }

  /** "Thu", or "Thu 18 Mar". */
  nameDay(date) {
    return formatDate(date, this.isNear(date) ? 'ddd' : 'ddd D MMM')
  }
}
