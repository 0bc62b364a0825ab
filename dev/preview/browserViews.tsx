import {useState} from 'react';
import {View} from 'react-native';

import {Button} from '../../src/components/Button';
import {Sheet} from '../../src/components/Sheet';
import type {
  ArticleViewProps,
  DatePickerProps,
  GradientProps,
  NativeViews,
} from '../../src/services/nativeViews';
import {FONTS, useColors, useScheme} from '../../src/theme';

const GRADIENT_ANGLES = {vertical: 180, horizontal: 90, diagonal: 135};
const FRAME_STYLE = {flex: 1, border: 0};

function BrowserDatePicker(props: DatePickerProps) {
  const colors = useColors();
  const [date, setDate] = useState(props.value);
  const inputStyle = {
    padding: 12,
    border: 0,
    borderRadius: 8,
    font: `16px ${FONTS.medium}`,
    color: colors.text,
    background: colors.input,
    colorScheme: useScheme(),
  };
  const isInRange = date >= props.minimumDate && date <= props.maximumDate;

  return (
    <Sheet
      title={props.title}
      onClose={props.onCancel}
      footer={
        <Button
          label="Done"
          isDisabled={!isInRange}
          onPress={() => props.onConfirm(date)}
        />
      }>
      <input
        type="date"
        data-testid="date-picker"
        value={date}
        min={props.minimumDate}
        max={props.maximumDate}
        onChange={event => setDate(event.target.value)}
        style={inputStyle}
      />
    </Sheet>
  );
}

function BrowserArticleView({url, onProgress}: ArticleViewProps) {
  return (
    <iframe
      title="Article"
      src={url}
      sandbox=""
      onLoad={() => onProgress(1)}
      style={FRAME_STYLE}
    />
  );
}

function BrowserGradient({colors, direction, style, children}: GradientProps) {
  const angle = GRADIENT_ANGLES[direction];
  const fill: object = {
    backgroundImage: `linear-gradient(${angle}deg, ${colors.join(', ')})`,
  };
  return <View style={[fill, style]}>{children}</View>;
}

export const BROWSER_VIEWS: NativeViews = {
  DatePicker: BrowserDatePicker,
  ArticleView: BrowserArticleView,
  Gradient: BrowserGradient,
};
