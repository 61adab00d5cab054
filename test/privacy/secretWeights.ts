/** The subject's weights in kg. Nothing else that the server produces resembles them. */
export const SECRET_GOAL = { startKg: 187.654, goalKg: 163.219 };
export const SECRET_WEIGH_INS = [186.932, 185.478] as const;
/** Entered between the two journeys. */
export const SECRET_PERSONAL_KG = 171.346;
/** The trend from the second entry on. */
export const SECRET_TRENDS = [186.787, 171.823, 173.334];

const WEEKLY_AVERAGE_KG = 186.205;
const POUNDS_PER_KG = 1 / 0.45359237;

/** Matches `value` with any number of decimals, rounded or truncated, after a point or a comma. */
function buildDecimalPatterns(value: number) {
  const tenths = [value.toFixed(1), (Math.floor(value * 10) / 10).toFixed(1)];
  return tenths.map((text) => `(?<!\\d)${text.replace('.', '[.,]')}\\d*`);
}

const SECRET_PATTERN = new RegExp(
  [
    ...Object.values(SECRET_GOAL),
    ...SECRET_WEIGH_INS,
    SECRET_PERSONAL_KG,
    ...SECRET_TRENDS,
    WEEKLY_AVERAGE_KG,
  ]
    .flatMap((kg) => [
      ...buildDecimalPatterns(kg),
      ...buildDecimalPatterns(kg * POUNDS_PER_KG),
      // Grams, unless the digits are part of a hash or a timestamp.
      `(?<![\\da-f])${Math.round(kg * 1000)}(?![\\da-f])`,
    ])
    .join('|'),
);

/** The first of the subject's weights in `text`, in kg, grams or lb. */
export function findSecretWeight(text: string) {
  return SECRET_PATTERN.exec(text)?.[0];
}
