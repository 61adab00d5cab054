import { z } from 'zod';

export const EXAMPLE_ID = '5b0e8a52-7c1d-4e0b-9d5a-3f6c2a91e7b4';

const STRINGS_BY_FORMAT = {
  uuid: EXAMPLE_ID,
  date: '2026-03-04',
  'date-time': '2026-03-04T09:00:00.000Z',
};

/** A valid value for `schema` with every field present and one item in each list. */
export function buildExample(schema: z.ZodType) {
  const enumPaths: (string | number)[][] = [];

  function buildValue(node, path: (string | number)[]) {
    if (node.enum) {
      enumPaths.push(path);
      return node.enum[0];
    }
    if (node.type === 'array') return [buildValue(node.items, [...path, 0])];
    if (node.type === 'object') {
      const fields = Object.entries(node.properties ?? {});
      return Object.fromEntries(
        fields.map(([key, field]) => [key, buildValue(field, [...path, key])]),
      );
    }
    return {
      string: STRINGS_BY_FORMAT[node.format] ?? 'Example',
      integer: 4,
      number: 80,
      boolean: true,
    }[node.type];
  }

  return { value: buildValue(z.toJSONSchema(schema, { target: 'openapi-3.0' }), []), enumPaths };
}
