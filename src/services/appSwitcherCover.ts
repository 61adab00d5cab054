import type { Unsubscribe } from './clientServices';

export interface AppSwitcherCover {
  /** Hides the app's preview in the app switcher until every caller has released it. */
  acquire(): Unsubscribe;
}
