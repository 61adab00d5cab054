export const adsStrings = {
  badge: 'Anuncio',
  label: 'Publicidad',
  title: 'Vuelve a casa por el camino largo',
};
