export const addressRoutes = {};
