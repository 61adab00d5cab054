export const adsStrings = {
  badge: 'Ad',
  label: 'Advertisement',
  title: 'Take the long way home',
} as const;
