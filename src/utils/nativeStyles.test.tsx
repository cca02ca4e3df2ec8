// The preview styles with real CSS. These tests use the compiler and runtime that a phone uses.
import {fireEvent, render, screen} from '@testing-library/react-native';
import {execFileSync} from 'node:child_process';
import {FlatList, Pressable, processColor, StyleSheet, View} from 'react-native';
import {registerCSS, setupAllComponents} from 'react-native-css-interop/test';
import {listClassNames} from '../../dev/testing/classNames';
import {AppTextInput} from '../components/AppTextInput';
import {ThemeScope} from '../context/colorSchemeContext';
import {PALETTES, TEXT_CLASSES, TINT_CLASSES} from './theme';

// A shadow's size and colour work as a pair, through a variable. Adding one later remounts the view.
const CLASS_NAMES = listClassNames().filter(className => !className.startsWith('shadow-'));
const NATIVE_CSS = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
  {env: {...process.env, NATIVEWIND_OS: 'android'}, encoding: 'utf8', stdio: 'pipe'},
);

beforeEach(() => {
  setupAllComponents();
  registerCSS(NATIVE_CSS, {inlineRem: 16});
});

function StyledPressable({className, colorScheme = 'light', children}) {
  return (
    <ThemeScope colorScheme={colorScheme}>
      <Pressable testID="subject" className={className}>
        {children}
      </Pressable>
    </ThemeScope>
  );
}

function getStyle(propName = 'style') {
  return StyleSheet.flatten(screen.getByTestId('subject').props[propName]) ?? {};
}

/** Presses the element, so that an `active:` class also applies. */
function resolveStyle(className, colorScheme) {
  render(<StyledPressable className={className} colorScheme={colorScheme} />);
  fireEvent(screen.getByTestId('subject'), 'pressIn');
  return getStyle();
}

function isValidStyle(style) {
  const isValidEntry = ([name, value]) =>
    /color$/i.test(name) ? typeof processColor(value) === 'number' : value !== undefined;
  return Object.keys(style).length > 0 && Object.entries(style).every(isValidEntry);
}

function isRemountedByClass(className) {
  const child = <View testID="child" />;
  render(<StyledPressable className="">{child}</StyledPressable>);
  const initialChild = screen.getByTestId('child');
  screen.rerender(<StyledPressable className={className}>{child}</StyledPressable>);
  return screen.getByTestId('child') !== initialChild;
}

test('the class list covers attributes, template literals and constants', () => {
  expect(CLASS_NAMES).toEqual(expect.arrayContaining(['gap-3', 'opacity-40', 'text-total']));
});

test('every class in the source resolves to a native style', () => {
  expect(CLASS_NAMES.filter(className => !isValidStyle(resolveStyle(className)))).toEqual([]);
});

test('adding a class to a mounted element keeps its children mounted', () => {
  expect(CLASS_NAMES.filter(isRemountedByClass)).toEqual([]);
});

describe.each(['light', 'dark'])('in the %s theme', colorScheme => {
  test.each(Object.entries(TEXT_CLASSES))(
    'the tone %s has its palette colour',
    (tone, className) => {
      const {color} = resolveStyle(className, colorScheme);

      expect(processColor(color)).toBe(processColor(PALETTES[colorScheme][tone]));
    },
  );
});

test.each([
  ['light', 'accent', 'rgba(79, 70, 229, 0.1)'],
  ['dark', 'accent', 'rgba(165, 180, 252, 0.1)'],
  ['light', 'warning', 'rgba(245, 158, 11, 0.15)'],
  ['dark', 'danger', 'rgba(251, 113, 133, 0.1)'],
])('the %s %s tint is %s', (colorScheme, tone, expectedColor) => {
  const {backgroundColor} = resolveStyle(TINT_CLASSES[tone], colorScheme);

  expect(processColor(backgroundColor)).toBe(processColor(expectedColor));
});

test('changing the theme recolours a mounted element', () => {
  render(<StyledPressable className="bg-surface" colorScheme="light" />);

  screen.rerender(<StyledPressable className="bg-surface" colorScheme="dark" />);

  expect(processColor(getStyle().backgroundColor)).toBe(processColor('#1E293B'));
});

test.each([
  ['min-h-12', {minHeight: 48}],
  ['text-body', {fontSize: 15, lineHeight: 24}],
  ['font-semibold', {fontFamily: 'Mukta-SemiBold'}],
  ['pointer-events-none', {pointerEvents: 'none'}],
])('%s resolves to %j', (className, expectedStyle) => {
  expect(resolveStyle(className)).toEqual(expectedStyle);
});

test('a shadow has an elevation and a colour on Android', () => {
  expect(resolveStyle('shadow-lg shadow-black/40')).toMatchObject({
    elevation: expect.any(Number),
    shadowColor: expect.stringMatching(/^(rgba\(0, 0, 0|#000)/),
  });
});

test('a text input takes its alignment from a class', () => {
  render(<AppTextInput testID="subject" className="text-right" />);

  expect(screen.getByTestId('subject')).toHaveProp('textAlign', 'right');
});

test('a list applies contentContainerClassName', () => {
  render(<FlatList testID="subject" data={[]} contentContainerClassName="p-4" />);

  expect(getStyle('contentContainerStyle')).toEqual({padding: 16});
});
