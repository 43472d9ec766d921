import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { readFileSync } from 'node:fs';
import postcss from 'postcss';
import { Dimensions, TextInput, View } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import tailwind from 'tailwindcss';
import { CounterStrip } from '@/components/ui/CounterStrip';
import { PALETTES } from '@/constants/theme';
import { pressControl } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildQuote } from '@/dev/testing/fixtures/booking';
import { buildUser } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';
import config from '@/tailwind.config';

// In every other test file, NativeWind leaves `className` unresolved.
setupAllComponents();
process.env.NATIVEWIND_OS = process.env.EXPO_OS;

let nativeCss;

function compileCss(tailwindConfig) {
  return postcss(tailwind(tailwindConfig)).process(readFileSync('global.css'), { from: undefined });
}

beforeAll(async () => {
  nativeCss = (await compileCss({ ...config, content: config.content.files })).css;
});

beforeEach(() => registerCSS(nativeCss, { inlineRem: 16 }));

// Prose has words such as "fixed" and "table", so only lower-case string literals are scanned.
function extractLiterals(source) {
  return source.match(/(['"`])[a-z-][^'"`\n]*\1/g)?.join(' ') ?? '';
}

/** The app's class names, as Tailwind for the browser recognises them. */
async function listClassNames() {
  const content = { files: config.content.files, transform: extractLiterals };
  // These are the values of props, not class names.
  const blocklist = ['inline', 'overline'];
  const { root } = await compileCss({ content, blocklist, theme: config.theme });
  const classNames = new Set();
  root.walkRules(/^\./, ({ selector }) => {
    classNames.add(selector.match(/^\.((?:\\.|[\w-])+)/)[1].replaceAll('\\', ''));
  });
  return [...classNames];
}

function hasNativeStyle(input) {
  fireEvent(input, 'pressIn');
  const { style, placeholderTextColor, textAlign } = input.props;
  return Object.keys(style ?? {}).length > 0 || Boolean(placeholderTextColor ?? textAlign);
}

async function openCheckout() {
  backend.setResponse('getQuote', buildQuote());
  await renderApp('/checkout/batch-1', { user: buildUser() });
  return screen.findByRole('button', { name: 'Pay ₹10,000' });
}

it("gives every class name a style under NativeWind's native runtime", async () => {
  const classNames = await listClassNames();
  const inputs = classNames.map((name) => <TextInput key={name} testID={name} className={name} />);

  render(<View>{inputs}</View>);

  const unstyledInputs = screen
    .getAllByTestId(/./, { hidden: true })
    .filter((input) => !hasNativeStyle(input));
  // A phone draws no focus outline to remove.
  expect(unstyledInputs.map(({ props }) => props.testID)).toEqual(['outline-none']);
});

it.each(['light', 'dark'])('draws the main button 56 high in the %s gold', async (scheme) => {
  const button = await openCheckout();

  act(() => colorScheme.set(scheme));

  expect(button).toHaveStyle({
    minHeight: 56,
    backgroundColor: PALETTES[scheme].accent.toLowerCase(),
  });
});

it('dims and shrinks a pressed button', async () => {
  const button = await openCheckout();

  fireEvent(button, 'pressIn');

  expect(button.props.style).toMatchObject({
    opacity: expect.closeTo(0.8),
    transform: expect.arrayContaining([{ scaleX: expect.closeTo(0.98) }]),
  });
});

it('restyles a choice when it is selected', async () => {
  await openCheckout();

  await pressControl('radio', /Minimum/);

  expect(screen.getByRole('radio', { name: /Minimum/ })).toHaveStyle({ borderWidth: 2 });
});

it('sets a button label in Lexend 16/24, which the system may scale to 200%', async () => {
  await openCheckout();

  expect(screen.getByText('Pay ₹10,000').props).toMatchObject({
    maxFontSizeMultiplier: 2,
    style: expect.objectContaining({ fontFamily: 'Lexend_700Bold', fontSize: 16, lineHeight: 24 }),
  });
});

it.each([
  [1, undefined],
  [2, '100%'],
])('at font scale %d, gives each of three counters the width %s', (fontScale, expectedWidth) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  const counters = ['Discount', 'Months', 'Price'].map((label) => ({
    icon: View,
    label,
    value: '10',
  }));

  render(<CounterStrip counters={counters} />);

  expect(screen.getByLabelText('Months: 10').props.style.width).toBe(expectedWidth);
});
