// A phone shows a covered screen during transitions, and keeps its layout meanwhile, so it stays as it is.
export default function WhileFocused({ children }) {
  return children
}
