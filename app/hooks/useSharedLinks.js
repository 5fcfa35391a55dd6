export default function useSharedLinks() {}
