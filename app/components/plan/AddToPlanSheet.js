export default function AddToPlanSheet() {
  return null
}
