import { createRoot } from 'react-dom/client';
import { COLORS, type ColorName } from '../../../src/theme/colors';
import { PreviewPage } from './PreviewPage';

for (const name of Object.keys(COLORS.light) as ColorName[]) {
  document.documentElement.style.setProperty(
    `--${name}`,
    `light-dark(${COLORS.light[name]}, ${COLORS.dark[name]})`,
  );
}

createRoot(document.getElementById('root')!).render(<PreviewPage />);
