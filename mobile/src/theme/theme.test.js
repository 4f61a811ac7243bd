import { STATUSES } from '@doorstep/core/booking-status';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { i18n } from '../i18n';
import { statusLook, ThemeProvider, useTheme } from '.';
import { palettes } from './palettes';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

test.each(['light', 'dark'])('all text in the %s theme has a contrast of 4.5', (scheme) => {
  const { colors, tones, gradient, map } = palettes[scheme].page;
  const over = palettes[scheme].gradient;
  const tints = Object.values(tones).map(({ tint }) => tint);
  const used = [
    ...pairs([colors.text, colors.muted], [colors.page, colors.card, colors.sunken, ...tints]),
    ...Object.values(tones).flatMap(({ ink, tint }) => pairs([ink], [tint, colors.page, colors.card])),
    ...pairs([over.colors.text, over.colors.muted, over.tones.danger.ink], gradient),
    ...pairs([map.label], [map.land, map.area, ...map.districts]),
    [colors.onBrand, colors.brand],
    [over.colors.onBrand, over.colors.brand],
    [colors.onInverse, colors.inverse],
    [colors.knob, colors.alert],
  ];
  expect(used.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
});

test('every booking status has a look and a label', () => {
  expect(Object.keys(statusLook).sort()).toEqual([...STATUSES].sort());
  expect(STATUSES.filter((status) => !i18n.exists(`kit.status.${status}`))).toEqual([]);
});

test('the theme follows the system until one is chosen, and the choice outlives a restart', async () => {
  await AsyncStorage.clear();
  const first = renderHook(useTheme, { wrapper: ThemeProvider });
  await waitFor(() => expect(first.result.current).toMatchObject({ mode: 'system', dark: false }));
  await act(() => first.result.current.setMode('dark'));
  first.unmount();

  const second = renderHook(useTheme, { wrapper: ThemeProvider });
  await waitFor(() => expect(second.result.current).toMatchObject({ mode: 'dark', dark: true }));
});
