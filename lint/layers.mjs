/**
 * The layers of each source tree, lowest first. A file may import its own layer and those before
 * it. Names in one array are peers, and `NAME/*` makes every subdirectory a peer; peers do not
 * import each other. A path belongs to the longest name that matches it.
 */
export const LAYERS = {
  'server/src': [
    ['paths', 'settings', 'systemClock', 'locales', 'lib'],
    ['mailer', 'realtime'],
    ['db/schema'],
    ['db'],
    ['context'],
    ['access', 'deletionLog'],
    ['addRoute'],
    ['modules/rateLimits'],
    ['modules/accounts', 'modules/images', 'modules/exports'],
    ['modules/groups', 'modules/evidence', 'modules/weight', 'modules/goals'],
    ['modules/scores', 'modules/feed'],
    ['modules/seasons', 'modules/safety', 'modules/motivation'],
    ['modules/home'],
    ['workflows'],
    ['plugins'],
    ['web'],
    ['app'],
    ['commands'],
    ['main'],
  ],
  src: [
    ['locales', 'theme'],
    ['services'],
    ['lib'],
    ['api'],
    ['queries'],
    ['client'],
    ['background', 'services/native', 'store'],
    ['hooks'],
    ['components'],
    ['data'],
    ['features/*'],
    ['screens', 'routeContext'],
    ['Root'],
  ],
};

/** Other layers may import only the `index.ts` of a layer that matches. */
export const INDEX_ONLY_PATTERN = /^modules\//;
