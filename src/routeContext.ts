export const routeContext = require.context('../app');
