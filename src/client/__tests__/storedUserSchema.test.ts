import { userSchema } from '@wayfellow/core/contracts/accounts';
import { expect, test } from 'vitest';
import { buildExample } from '../../../test/support/buildExample';
import { storedUserSchema } from '../storedUserSchema';

test.each([
  ['kg', undefined, 'km'],
  ['lb', undefined, 'mi'],
  ['lb', 'km', 'km'],
])(
  'a stored user with units %s and distanceUnits %s gets %s',
  (units, distanceUnits, expectedUnits) => {
    const user = { ...buildExample(userSchema).value, units, distanceUnits };

    expect(storedUserSchema.parse(user).distanceUnits).toBe(expectedUnits);
  },
);
