export const friendRoutes = []
