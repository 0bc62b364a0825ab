import type {ComponentType, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import type {IsoDate} from '../domain/calendarDate';

/** The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  value: IsoDate;
  minimumDate: IsoDate;
  maximumDate: IsoDate;
  onConfirm: (date: IsoDate) => void;
  onCancel: () => void;
}

export interface ArticleViewProps {
  url: string;
  /** Decides every navigation, redirects included. */
  isUrlAllowed: (url: string) => boolean;
  /** Reports load progress from 0 to 1. */
  onProgress: (progress: number) => void;
  onError: () => void;
}

export interface GradientProps {
  colors: readonly string[];
  direction: 'vertical' | 'horizontal' | 'diagonal';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface NativeViews {
  DatePicker: ComponentType<DatePickerProps>;
  ArticleView: ComponentType<ArticleViewProps>;
  Gradient: ComponentType<GradientProps>;
}
