export const PASSWORD = 'sample password'

/** The sample people. The first is the one to sign in as. */
export const PEOPLE = {
  sam: { name: 'Sam', looks: { ground: '#f3e7c6', skin: '#e8b48c', hair: '#5a3a22', shirt: '#4f7f86' } },
  maya: {
    name: 'Maya',
    looks: { ground: '#f2dde2', skin: '#b97d55', hair: '#241a17', shirt: '#e0a52f', isHairLong: true },
  },
  theo: { name: 'Theo', looks: { ground: '#dde6e0', skin: '#8a5a3c', hair: '#1d1714', shirt: '#b34b29' } },
  ines: {
    name: 'Inês',
    looks: { ground: '#e4e6d2', skin: '#f0c5a4', hair: '#a8481f', shirt: '#33566e', isHairLong: true },
    isPlanPrivate: true,
  },
  kenji: { name: 'Kenji' },
}

export const FRIENDSHIPS = [
  ['sam', 'maya'],
  ['sam', 'theo'],
  ['sam', 'ines'],
  ['maya', 'theo'],
  ['maya', 'ines'],
  ['kenji', 'maya'],
]

export const WAITING_REQUESTS = [['kenji', 'sam']]

export const AUTHORS = {
  sam: ['pesto', 'pancakes'],
  maya: ['shakshuka', 'dal', 'salad', 'soup'],
  theo: ['pizza', 'chilli', 'traybake', 'salmon'],
  ines: ['risotto', 'tart'],
}

/** What they do, oldest first: `[who, action, ...details]`. A plan's day counts on from today, within this week. */
export const DEEDS = [
  ['sam', 'collect', 'Weeknights', 'pesto'],
  ['sam', 'collect', 'Weeknights', 'dal'],
  ['sam', 'collect', 'Slow weekends', 'pancakes'],
  ['sam', 'favourite', 'pesto'],
  ['sam', 'favourite', 'chilli'],
  ['sam', 'favourite', 'risotto'],
  ['sam', 'plan', 'pesto', 0],
  ['sam', 'plan', 'dal', 1],
  ['ines', 'favourite', 'risotto'],
  ['maya', 'collect', 'Meat-free', 'salad'],
  ['theo', 'favourite', 'chilli'],
  ['maya', 'collect', 'Cold evenings', 'soup'],
  ['theo', 'collect', 'Feeds a crowd', 'traybake'],
  ['ines', 'favourite', 'shakshuka'],
  ['maya', 'collect', 'Meat-free', 'dal'],
  ['theo', 'favourite', 'pizza'],
  ['ines', 'plan', 'risotto', 1],
  ['maya', 'favourite', 'pancakes'],
  ['theo', 'favourite', 'shakshuka'],
  ['maya', 'favourite', 'dal'],
  ['theo', 'collect', 'Feeds a crowd', 'chilli'],
  ['maya', 'plan', 'soup', 0],
  ['ines', 'collect', 'Baking', 'tart'],
  ['ines', 'favourite', 'tart'],
  ['theo', 'planWeek'],
  ['maya', 'plan', 'salmon', 1],
  ['maya', 'favourite', 'shakshuka'],
  ['maya', 'plan', 'shakshuka', 3],
]
