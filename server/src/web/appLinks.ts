import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

/** The files that let each system open `/invite/*` in the app. Without its setting, one lists no app. */
export function registerAppLinks(app: FastifyInstance, settings: Settings): void {
  const {
    APP_ID: appId,
    APPLE_TEAM_ID: teamId,
    ANDROID_CERT_FINGERPRINTS: fingerprints,
  } = settings;

  app.get(
    '/.well-known/apple-app-site-association',
    { config: { access: 'public' }, schema: { summary: 'Universal links for iOS' } },
    () => {
      const detail = { appIDs: [`${teamId}.${appId}`], components: [{ '/': '/invite/*' }] };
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
          package_name: appId,
          sha256_cert_fingerprints: fingerprints,
        },
      };
      return fingerprints.length > 0 ? [statement] : [];
    },
  );
}
