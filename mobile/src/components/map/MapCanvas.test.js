import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { boundsAround } from './geometry';
import { MapCanvas } from './MapCanvas';

// A debug build loads the map's page from Metro, whose address a test does not have.
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  default: () => ({ url: 'http://127.0.0.1:8081/' }),
}));
const mockInjectJavaScript = jest.fn();
jest.mock('@expo/dom-webview', () => ({
  WebView: ({ ref, ...props }) => {
    ref.current = { injectJavaScript: mockInjectJavaScript };
    return require('react').createElement('WebView', props);
  },
}));

const HOME = { lat: 12.97, lng: 77.59 };
const OFFICE = { lat: 12.93, lng: 77.62 };

test('on Android without a Google key, the map’s props and taps cross the web view’s bridge', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const placed = [];
  const props = { view: boundsAround([HOME], 4), markers: [], onPlacePin: (point) => placed.push(point) };
  render(<MapCanvas {...props} pin={HOME} />);
  const webView = screen.UNSAFE_getByType('WebView');
  expect(webView.props.injectedJavaScriptObject.initialProps).toEqual({
    names: ['onPlacePin'],
    props: { view: props.view, markers: [], pin: HOME },
  });

  const tap = { type: '$$native_action', data: { uid: '1', actionId: 'onPlacePin', args: [OFFICE] } };
  fireEvent(webView, 'message', { nativeEvent: { data: JSON.stringify(tap) } });
  expect(placed).toEqual([OFFICE]);

  screen.rerender(<MapCanvas {...props} pin={OFFICE} />);
  expect(mockInjectJavaScript).toHaveBeenLastCalledWith(expect.stringContaining(`"pin":${JSON.stringify(OFFICE)}`));
});
