import type {AssetSymbol} from '../../domain/whatIf/assets';
import type {ColorName} from '../../theme';

export const ASSET_COLORS: Record<AssetSymbol, ColorName> = {
  XAU: 'chartLine',
  SPX: 'seriesBlue',
  GLD: 'seriesPurple',
  IAU: 'seriesTeal',
  SGOL: 'seriesPink',
};
