import type {Series} from '../../domain/series';
import type {ColorName} from '../../theme';

export interface ChartLine {
  /** Unique within a chart. The callout shows it when there are several lines. */
  name: string;
  color: ColorName;
  series: Series;
}
