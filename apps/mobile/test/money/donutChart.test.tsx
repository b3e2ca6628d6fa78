import { ProgressRing, ThemeProvider } from '@xomnho/design';
import { act, render, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function getArcLength(): number {
  const arc = screen.UNSAFE_getAllByType(Circle).at(-1)!;
  return (arc.props as { strokeDasharray: [number, number] }).strokeDasharray[0];
}

test("a ring's arc grows to its value within 320 ms", async () => {
  render(
    <ThemeProvider colorScheme="light" Gradient={() => null}>
      <ProgressRing value={0.5} size={110} strokeWidth={10} />
    </ThemeProvider>
  );
  expect(getArcLength()).toBeLessThan(1);

  await act(() => jest.advanceTimersByTimeAsync(340));

  expect(getArcLength()).toBeCloseTo(157.08);
});
