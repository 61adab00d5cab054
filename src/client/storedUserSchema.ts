import { distanceUnitsSchema, userSchema } from '@wayfellow/core/contracts/accounts';

/** A user stored by the first release has no `distanceUnits`: miles went with pounds. */
export const storedUserSchema = userSchema
  .extend({ distanceUnits: distanceUnitsSchema.optional() })
  .transform((user) => ({
    ...user,
    distanceUnits: user.distanceUnits ?? (user.units === 'lb' ? 'mi' : 'km'),
  }));
