export interface DemoPerson {
  displayName: string;
  email: string;
}

export interface DemoWalker extends DemoPerson {
  averageSteps: number;
  hasWatch?: boolean;
  /** Walks more in the latest weeks, which puts them on the most improved list. */
  isImproving?: boolean;
}

function definePerson(firstName: string): DemoPerson {
  return { displayName: `${firstName} Demo`, email: `${firstName.toLowerCase()}@example.com` };
}

function defineWalker(firstName: string, averageSteps: number): DemoWalker {
  return { ...definePerson(firstName), averageSteps };
}

/** The members of the demo group. Ana owns it. */
export const WALKERS = {
  ana: { ...defineWalker('Ana', 9400), hasWatch: true },
  ben: defineWalker('Ben', 7600),
  chloe: defineWalker('Chloe', 11_800),
  devi: defineWalker('Devi', 6800),
  elif: defineWalker('Elif', 8600),
  femi: { ...defineWalker('Femi', 4900), isImproving: true },
};

/** Adults who have finished onboarding and have no data. */
export const NEWCOMERS = { sam: definePerson('Sam'), robin: definePerson('Robin') };

/** Alone in a group that is a few days old, so Home shows the owner's checklist. */
export const NEW_OWNER = definePerson('Noor');

/** The fixed adult user and token, for calling the dev server from a script. */
export const FIXED_SESSION = { person: NEWCOMERS.sam, token: 'wayfellow-dev-token' };

export const MODERATOR_EMAIL = 'moderator@example.com';
