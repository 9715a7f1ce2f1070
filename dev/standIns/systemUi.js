import { systemUi as deviceSystemUi } from '../../src/services/systemUi';

export const systemUi = {
  ...deviceSystemUi,

  applyAppearance(appearance, backgroundColor) {
    const colorScheme = appearance === 'system' ? 'light dark' : appearance;
    Object.assign(document.documentElement.style, { colorScheme, backgroundColor });
  },
};
