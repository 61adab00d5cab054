export const adsStrings = {
  badge: 'Ad',
  label: 'Advertisement',
  title: 'Take the long way home',
  message: 'And bring a friend along.',
} as const;
