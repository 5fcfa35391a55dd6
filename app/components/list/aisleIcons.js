export const AISLE_ICONS = {
  produce: 'carrot',
  dairy: 'cheese',
  meat: 'food-drumstick-outline',
  bakery: 'bread-slice-outline',
  pantry: 'shaker-outline',
  frozen: 'snowflake',
  other: 'basket-outline',
}
