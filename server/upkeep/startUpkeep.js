import { Cron } from 'croner'

import { fetchPendingPictures } from '../recipes/pictures.js'
import { sweep } from './sweep.js'

/** Takes up the pictures that a stopped server left behind, now and every hour, when it also sweeps. Returns the job. */
export function startUpkeep(context) {
  const run = (description, work) => context.background.run(description, () => work(context))
  const fetchPictures = () => run('Fetching left-over pictures', fetchPendingPictures)

  fetchPictures()
  return new Cron('@hourly', { protect: true }, () => run('Sweeping', sweep).then(fetchPictures))
}
