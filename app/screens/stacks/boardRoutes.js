export const boardRoutes = []
