// Words that do not change what one buys, each before the foods of which that is true.
const IDLE_WORDS = [
  /^(?:very )?(?:warm|cold|hot|soft) (?=(?:\S+ )?(?:milk|butter|eggs?|stock|broth)$)/i,
  /^whole (?=(?:\S+ )?(?:onion|egg|lemon|lime|carrot|shallot)s?$)/i,
  /^pure (?=vanilla|maple|almond)/i,
  /^fresh (?=(?:lemon|lime|basil|parsley|cilantro|mint|dill|chives|garlic|spinach|flat.leaf)\b)/i,
]

/** "warm milk" is milk in the shop, while "whole milk" and "dried basil" are things of their own. */
export const shopName = name => IDLE_WORDS.reduce((shorter, words) => shorter.replace(words, ''), name)
