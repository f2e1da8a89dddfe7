export const mapRoutes = {};
