import createIconSet from '@expo/vector-icons/createIconSet'

import glyphs from '../../assets/icons.json'

// scripts/cutIconFont.js makes both files.
export default createIconSet(glyphs, 'icons', require('../../assets/icons.ttf'))
