import { toQR } from 'toqr';

interface QrPath {
  /** SVG path data with one unit square for each dark module. */
  pathData: string;
  modulesPerSide: number;
}

export function createQrPath(text: string): QrPath {
  const modules = toQR(text);
  const modulesPerSide = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) =>
    isDark ? `M${index % modulesPerSide} ${Math.floor(index / modulesPerSide)}h1v1h-1z` : '',
  );
  return { pathData: squares.join(''), modulesPerSide };
}
