import { mail } from './mail';
import { pageErrors } from './pageErrors';
import { pages } from './pages';
import { privacyNotice } from './privacy';

export const catalog = { mail, pageErrors, pages, privacyNotice };
