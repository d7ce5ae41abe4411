import type { Tile } from '@shopbell/shared/api/home';
import { percentOf } from '@shopbell/shared/numbers/shares';

export const presentTile = (figures: Omit<Tile, 'percent'>): Tile => ({
  percent: percentOf(figures.gain, figures.total),
  ...figures,
});
