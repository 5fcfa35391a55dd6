import Icon from '../core/Icon'

/** Whether a recipe is in a collection. */
export default function MemberMark({ isMember }) {
  return (
    <Icon
      name={isMember ? 'checkbox-marked' : 'checkbox-blank-outline'}
      color={isMember ? 'brick' : 'olive'}
      size={24}
    />
  )
}
