const FOODS = {
  pantry: /flour|sugar|oil|rice|pasta|salt|stock/i,
  dairy: /milk|butter|cheese|cream|\beggs?\b/i,
  meat: /chicken|beef|pork|fish/i,
  produce: /onion|leek|tomato|garlic|lemon|carrot/i,
  bakery: /bread/i,
}

export const aisleOf = name => Object.keys(FOODS).find(aisle => FOODS[aisle].test(name)) ?? 'other'
