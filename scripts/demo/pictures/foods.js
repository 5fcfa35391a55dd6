import { around, at, disc, line, oval, patch, ring, scatter, slab, through, times } from './drawing.js'

const shine = (x, y, size) => at(x, y, oval(size, size / 2, '#fff', 0.5), { turn: -35 })

export const basil = patch('M-38 0Q-8-36 40 0Q-8 36-38 0', '#3f7d33') + line('M-42 0Q0-4 32 0', '#8fbf6a', 2.5)

export const herb = around(3, 8, oval(10, 6, '#47893a')) + disc(4, '#6aa84f')

export const pepper = disc(2.4, '#33241a')

export const feta = slab(40, 34, 7, '#ece3cd') + at(-2, -3, slab(35, 28, 6, '#fffdf4'))

export const crumb = slab(15, 11, 4, '#fff8e2')

export const chilli = ring(11, '#cf2a1b', 6) + at(2, 1, disc(2.6, '#f7dc8c'))

export const springOnion = ring(9, '#6fae45', 5)

export const redOnion = line('M-44 8A48 48 0 0 1 44 8', '#8d3567', 11) + line('M-41 11A46 46 0 0 1 41 11', '#f1dbe7', 5)

export const olive = oval(22, 16, '#3c2433') + shine(-6, -6, 7)

export const blueberry = disc(19, '#38427d') + at(4, 4, disc(5, '#20254d')) + shine(-7, -8, 6)

export const tomato =
  disc(36, '#d8341f') + disc(30, '#ec5a3a') + around(4, 17, oval(8, 11, '#f6a04e') + disc(2.6, '#fde9a8'))

export const cucumber =
  disc(44, '#3d7a35') + disc(39, '#dcecb9') + disc(23, '#c3de9a') + around(7, 14, oval(6, 2.6, '#f6fbe6'))

const citrus = (peel, flesh) =>
  disc(54, peel) + disc(48, '#fdf8dc') + around(8, 0, patch('M6 0L41-14Q47 0 41 14Z', flesh))

export const lemon = citrus('#f0c419', '#f7dc5c')

export const lime = citrus('#5d9a32', '#b9d96b')

export const egg =
  through('uneven', oval(84, 74, '#fffaf0')) + at(4, 2, disc(34, '#f29c12') + disc(28, '#fbb824') + shine(-10, -12, 10))

export const mushroom =
  at(0, 14, slab(22, 44, 8, '#d9bd92')) +
  patch('M-42 8Q-42-36 0-36Q42-36 42 8Q0-2-42 8', '#7a5130') +
  patch('M-33 3Q-30-27 0-27Q30-27 33 3Q0-5-33 3', '#c79c68')

export const grain = colour => oval(10, 4.4, colour)

export const bean = colour => oval(17, 11, colour) + shine(-4, -4, 5)

export const avocado = patch('M-78 0Q0-70 78 0Q0-18-78 0', '#5f9433') + patch('M-72-1Q0-56 72-1Q0-14-72-1', '#d3e283')

export const potato = oval(44, 35, '#b97a2c') + oval(38, 29, '#f0c76a') + at(5, 3, oval(22, 14, '#dfa23f', 0.7))

export const rosemary =
  line('M-70 0H70', '#4c5a2b', 4) + times(9, index => at(index * 15 - 60, 0, line('M16-17L0 0L16 17', '#47702f', 5)))

export const chicken =
  through(
    'uneven',
    oval(104, 78, '#a9561b') + at(-5, -5, oval(90, 64, '#cf8230')) + at(-16, -16, oval(52, 30, '#e6a850', 0.8)),
  ) + scatter(22, 60, oval(4, 2, '#5a3512'))

export const salmon =
  slab(290, 136, 26, '#c9582b') +
  slab(274, 120, 20, '#ee8450') +
  times(7, index => at(index * 36 - 116, 0, line('M0-52Q26 0 0 52', '#fbc9a2', 5))) +
  scatter(26, 60, oval(5, 2.5, '#fff5dc'))

export const appleSlice =
  patch('M0-74Q66 0 0 74Q-14 0 0-74', '#b5401f') + patch('M0-70Q52 0 0 70Q-22 0 0-70', '#f6d88e')

export const strand = colour =>
  line('M-105 10C-70-80 50-90 100-10', '#a5923a', 14) + line('M-105 10C-70-80 50-90 100-10', colour, 10)

export const swirl = line('M0 0C30-34 76 6 44 50S-76 70-86-6S20-140 104-78', '#fff8ea', 15, 0.92)
