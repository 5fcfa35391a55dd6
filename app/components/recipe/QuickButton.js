import Button from '../core/Button'
import IconButton from '../core/IconButton'

/** A one-tap action on a recipe: a button, or its icon alone where `isCompact`. */
export default function QuickButton({ title, icon, isDone, isCompact, kind = 'cream', ...props }) {
  if (isCompact) return <IconButton icon={icon} label={title} color={isDone ? 'brick' : 'olive'} {...props} />
  return <Button title={title} icon={icon} kind={isDone ? 'blush' : kind} {...props} />
}
