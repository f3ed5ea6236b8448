import type { IRouter } from 'express';
import type { AppLinkConfig } from '../config/config.js';

/** iOS reads these when the app is installed or updated, so a change reaches phones late. */
const LINKED_PATHS = ['/incident/*', '/state/*', '/department/*'];

/** Serves the files by which each platform lets links on this origin open the app. */
export function addAppLinkRoutes(router: IRouter, config: AppLinkConfig): void {
  const { appleTeamId, iosBundleId, androidPackage, androidCertFingerprints } = config;
  if (appleTeamId) {
    router.get('/.well-known/apple-app-site-association', (_request, response) => {
      const appIDs = [`${appleTeamId}.${iosBundleId}`];
      const components = LINKED_PATHS.map((path) => ({ '/': path }));
      response.json({ applinks: { details: [{ appIDs, components }] } });
    });
  }
  if (androidCertFingerprints.length > 0) {
    router.get('/.well-known/assetlinks.json', (_request, response) => {
      const target = {
        namespace: 'android_app',
        package_name: androidPackage,
        sha256_cert_fingerprints: androidCertFingerprints,
      };
      response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
    });
  }
}
