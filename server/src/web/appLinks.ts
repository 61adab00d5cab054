import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

/** The iOS bundle identifier and the Android package name. */
const APP_ID = 'app.wayfellow';

/** The files that let each system open `/invite/*` in the app. Without its setting, one lists no app. */
export function registerAppLinks(app: FastifyInstance, settings: Settings): void {
  const { APPLE_TEAM_ID: teamId, ANDROID_CERT_FINGERPRINTS: fingerprints } = settings;

  app.get(
    '/.well-known/apple-app-site-association',
    { config: { access: 'public' }, schema: { summary: 'Universal links for iOS' } },
    () => {
      const detail = { appIDs: [`${teamId}.${APP_ID}`], components: [{ '/': '/invite/*' }] };
      return { applinks: { details: teamId ? [detail] : [] } };
    },
  );

  app.get(
    '/.well-known/assetlinks.json',
    { config: { access: 'public' }, schema: { summary: 'App links for Android' } },
    () => {
      const statement = {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: fingerprints,
        },
      };
      return fingerprints.length > 0 ? [statement] : [];
    },
  );
}
