import { mail } from './mail';
import { pageErrors } from './pageErrors';
import { pages } from './pages';
import { privacyNotice } from './privacy';

/** @public `loadCatalog` imports it by a computed path. */
export const catalog = { mail, pageErrors, pages, privacyNotice };
