import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import fc from 'fast-check';
import { useEffect, useState } from 'react';
import { contrast, MIN_CONTRAST } from '@/lib/domain/contrast';
import { ApiFailure } from '@/services/client/failure';
import {
  BarChart,
  ExternalLink,
  formatAge,
  formatDate,
  formatPercent,
  formatWhen,
  QueryView,
  SearchField,
  Text,
} from '.';
import { buildTheme, TONES } from './theme';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));
jest.mock('./icon', () => ({ Icon: () => null }));

test.each([false, true])('all text is readable with any accent (dark: %s)', (dark) => {
  const accents = fc.nat(0xffffff).map((n) => `#${n.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(accents, (accent) => {
      const { colors } = buildTheme(dark, accent);
      const pairs = [
        ['on-accent', 'accent'],
        ['link', 'accent-soft'],
        ...TONES.flatMap((tone) => [tone, 'ink'].map((text) => [text, `${tone}-soft`])),
        ...['ink', 'muted', 'link', ...TONES].flatMap((text) =>
          ['canvas', 'surface', 'sunken'].map((ground) => [text, ground]),
        ),
      ];
      const faint = pairs.filter(([a, b]) => contrast(colors[a], colors[b]) < MIN_CONTRAST);
      expect(faint).toEqual([]);
    }),
    { seed: 1, numRuns: 100, examples: [['#ffffff'], ['#000000'], ['#ffff00'], ['#777777']] },
  );
});

test('figures and times', () => {
  expect([0, 0.0004, 0.09999, 0.1, 0.29, 0.99999, 1].map(formatPercent)).toEqual([
    '0%',
    '<0.1%',
    '9.9%',
    '10%',
    '29%',
    '99.9%',
    '100%',
  ]);
  const now = new Date(2026, 2, 10, 0, 5);
  expect(formatWhen(new Date(2026, 2, 10, 0, 1), now)).toBe('00:01');
  expect(formatWhen(new Date(2026, 2, 9, 23, 59), now)).toBe(`${formatDate('2026-03-09')}, 23:59`);
  const ages = [-5, 59, 60, 3600 * 47].map((seconds) => formatAge(+now - seconds * 1000, now));
  expect(ages).toEqual(['just now', 'just now', '1m ago', '1d ago']);
});

test('only http and https links open', () => {
  for (const url of ['javascript:alert(1)', 'tel:112', ' https://a.test', 'vulnintel://feed']) {
    render(<ExternalLink url={url} label="Advisory" />);
    expect(screen.queryByRole('link')).toBeNull();
  }
  render(<ExternalLink url="https://vendor.test/a" label="Advisory" />);
  fireEvent.press(screen.getByRole('link'));
  expect(Linking.openURL).toHaveBeenCalledWith('https://vendor.test/a');
});

test('a chart says its figures', () => {
  const bars = [
    { label: 'Online', value: 12 },
    { label: 'Stale', value: 0 },
  ];
  render(<BarChart label="Hosts" bars={bars} />);
  expect(screen.getByRole('img', { name: 'Hosts: Online 12, Stale 0' })).toBeVisible();
});

test('a query is loading, failed, empty or loaded, and a refusal hides its cached copy', () => {
  const refetch = jest.fn();
  const show = (data, error = null) =>
    render(
      <QueryView
        query={{ data, error, refetch, dataUpdatedAt: 0 }}
        empty={(list) => list.length === 0 && <Text>None yet</Text>}
      >
        {(list) => <Text>{list.join()}</Text>}
      </QueryView>,
    );
  expect(show(undefined).getByLabelText('Loading')).toBeVisible();
  expect(show([]).getByText('None yet')).toBeVisible();
  expect(show(['host'], new ApiFailure('offline', 'Away')).getByText('host')).toBeVisible();
  expect(show(['host'], new ApiFailure('forbidden', '')).getByText('Admins only')).toBeVisible();
  fireEvent.press(show(undefined, new ApiFailure('internal', 'Broken')).getByText('Try again'));
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('a search waits for a pause, keeps what is typed meanwhile, and follows a reset', () => {
  jest.useFakeTimers();
  const searches = [];
  let setValue;
  function Search() {
    const [value, set] = useState('');
    useEffect(() => void (setValue = set), []);
    return <SearchField label="Search" value={value} onChange={(text) => searches.push(text)} />;
  }
  render(<Search />);
  const field = screen.getByLabelText('Search');
  const pause = () => act(() => jest.advanceTimersByTime(300));

  fireEvent.changeText(field, 'lo');
  fireEvent.changeText(field, 'log');
  pause();
  fireEvent.changeText(field, 'log4j');
  act(() => setValue('log'));
  expect(field).toHaveDisplayValue('log4j');
  pause();
  act(() => setValue('log4j'));
  act(() => setValue(''));
  pause();
  expect(field).toHaveDisplayValue('');
  expect(searches).toEqual(['log', 'log4j']);
});
