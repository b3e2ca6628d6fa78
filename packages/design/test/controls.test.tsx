import { fireEvent, screen } from '@testing-library/react-native';

import {
  AmountText,
  Button,
  Checkbox,
  InitialAvatar,
  ProgressBar,
  SearchField,
  SegmentedControl,
  Switch,
  Text,
  TextField,
} from '../src';
import { renderWithTheme } from './renderWithTheme';

test.each([{ loading: true }, { disabled: true }])('a button with %o ignores presses', props => {
  const onPress = jest.fn();
  renderWithTheme(<Button label="Lưu" onPress={onPress} {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'Lưu' }));

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  ['switch', Switch],
  ['checkbox', Checkbox],
] as const)('pressing a checked %s reports false', (role, Toggle) => {
  const onChange = jest.fn();
  renderWithTheme(<Toggle label="Đã trả" checked onChange={onChange} />);

  fireEvent.press(screen.getByRole(role, { name: 'Đã trả', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test('pressing a segment reports its value', () => {
  const onChange = jest.fn();
  const options = [
    { value: 'out', label: 'Chi' },
    { value: 'in', label: 'Thu' },
  ];
  renderWithTheme(<SegmentedControl options={options} value="out" onChange={onChange} />);

  fireEvent.press(screen.getByRole('tab', { name: 'Thu', selected: false }));

  expect(onChange).toHaveBeenCalledWith('in');
});

test('an error replaces the hint of a text field', () => {
  renderWithTheme(<TextField label="Email" hint="Gợi ý" error="Email chưa đúng" />);

  expect(screen.getByText('Email chưa đúng')).toBeOnTheScreen();
  expect(screen.queryByText('Gợi ý')).toBeNull();
});

test('the clear button empties a search field', () => {
  const onChangeText = jest.fn();
  renderWithTheme(
    <SearchField label="Tìm" clearLabel="Xóa" value="phở" onChangeText={onChangeText} />
  );

  fireEvent.press(screen.getByRole('button', { name: 'Xóa' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test.each([
  [80, 100, 80],
  [108, 100, 100],
  [-5, 100, 0],
  [5, 0, 0],
])('a progress of %d out of %d is %d percent', (value, maximum, expected) => {
  renderWithTheme(<ProgressBar value={value} maximum={maximum} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expected });
});

test('the approximation sign is set in Nunito', () => {
  renderWithTheme(<Text>≈ 450 kcal</Text>);

  expect(screen.getByText('≈')).toHaveStyle({ fontFamily: 'Nunito-ExtraBold' });
});

test.each([
  ['95.000 ₫', 40],
  ['1.000.000.000.000 ₫', 22],
])('the large amount %s has font size %d', (amount, expected) => {
  renderWithTheme(<AmountText variant="amountLarge">{amount}</AmountText>);

  expect(screen.getByText(amount)).toHaveStyle({ fontSize: expected });
});

test.each([
  ['95.000 ₫', 1.3],
  ['1.000.000.000.000 ₫', 1],
])('system text size enlarges the large amount %s by at most %d', (amount, expected) => {
  renderWithTheme(<AmountText variant="amountLarge">{amount}</AmountText>);

  expect(screen.getByText(amount)).toHaveProp('maxFontSizeMultiplier', expected);
});

test('the currency symbol inherits the font scale limit of its amount', () => {
  renderWithTheme(<AmountText variant="amountLarge">95.000 ₫</AmountText>);

  expect(screen.getByText('₫')).not.toHaveProp('maxFontSizeMultiplier');
});

test('an initial avatar shows the given name with its diacritic', () => {
  renderWithTheme(<InitialAvatar name={'Ngọc ánh '.normalize('NFD')} />);

  expect(screen.getByText('Á', { includeHiddenElements: true })).toBeOnTheScreen();
});
