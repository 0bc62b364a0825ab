import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Appearance} from 'react-native';

import {AndroidDatePicker} from '../../src/native/views/AndroidDatePicker';
import {ArticleView} from '../../src/native/views/ArticleView';
import {ColorSchemeContext} from '../../src/theme';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function createDatePicker(onConfirm = jest.fn()) {
  return (
    <AndroidDatePicker
      title="Date"
      value="2024-03-10"
      minimumDate="1970-01-01"
      maximumDate="2026-06-01"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Appearance, 'getColorScheme').mockReturnValue('light');
});

describe('AndroidDatePicker', () => {
  it('does not reopen the dialog on a re-render', () => {
    render(createDatePicker());

    screen.rerender(createDatePicker());

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('gives the local calendar date to the latest callback', () => {
    const onConfirm = jest.fn();
    const selected = new Date(2020, 1, 29, 23, 30);
    const nativeEvent = {timestamp: selected.getTime(), utcOffset: 0};
    render(createDatePicker());
    screen.rerender(createDatePicker(onConfirm));

    openDialog.mock.calls[0][0].onValueChange?.({nativeEvent}, selected);

    expect(onConfirm).toHaveBeenCalledWith('2020-02-29');
  });

  it("overrides the system's scheme for as long as it is open", () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    render(
      <ColorSchemeContext value="dark">
        {createDatePicker()}
      </ColorSchemeContext>,
    );

    screen.unmount();

    expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
  });
});

describe('ArticleView', () => {
  it.each([
    ['https://localhost/linked', 'https://localhost/linked'],
    ['tel:0', 'https://localhost/article'],
  ])('after a new-window link to %s, shows %s', (targetUrl, expectedUrl) => {
    render(
      <ArticleView
        url="https://localhost/article"
        isUrlAllowed={url => url.startsWith('https:')}
        onProgress={jest.fn()}
        onError={jest.fn()}
      />,
    );

    fireEvent(screen.root, 'openWindow', {nativeEvent: {targetUrl}});

    expect(screen.root.props.source).toEqual({uri: expectedUrl});
  });
});
