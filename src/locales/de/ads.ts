export const adsStrings = { badge: 'Anzeige', label: 'Werbung', title: 'Nimm den langen Heimweg' };
