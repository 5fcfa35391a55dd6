export default function CrashBoundary({ children }) {
  return children
}
