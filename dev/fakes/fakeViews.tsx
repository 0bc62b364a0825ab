import {TextInput, View} from 'react-native';

import type {
  ArticleViewProps,
  DatePickerProps,
  GradientProps,
  NativeViews,
} from '../../src/services/nativeViews';

/** Typing an ISO date into it confirms that date. */
function FakeDatePicker({value, onConfirm}: DatePickerProps) {
  return (
    <TextInput testID="date-picker" value={value} onChangeText={onConfirm} />
  );
}

/** Exposes its props, so that a test can fire `progress` and `error`. */
function FakeArticleView(props: ArticleViewProps) {
  return <View testID="article-view" {...props} />;
}

function FakeGradient({style, children}: GradientProps) {
  return <View style={style}>{children}</View>;
}

export const FAKE_VIEWS: NativeViews = {
  DatePicker: FakeDatePicker,
  ArticleView: FakeArticleView,
  Gradient: FakeGradient,
};
