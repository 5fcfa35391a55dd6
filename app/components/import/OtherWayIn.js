import Tip from './Tip'

export default function OtherWayIn() {
  return (
    <Tip
      icon='share-variant-outline'
      title='Quicker: share it'
      message='On a recipe in your browser or any other app, tap Share and choose Tablemates.'
    />
  )
}
