import { BottomSheetTextInput } from '@gorhom/bottom-sheet'

/** A sheet gets its props one render late, and a controlled input would undo each key meanwhile and lose its cursor. */
export default function SheetInput({ value, ...props }) {
  return <BottomSheetTextInput defaultValue={value} {...props} />
}
