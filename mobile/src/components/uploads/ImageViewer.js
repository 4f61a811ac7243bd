import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PanResponder, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Ground, useTheme } from '../../theme';
import { Row } from '../basics/layout';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/Button';
import { Overlay } from '../feedback/Overlay';

const MAX_ZOOM = 5;
const ZOOM_STEP = 1.6;

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));
const spread = ([a, b]) => (b ? Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) : 0);

/** Pinch to zoom and drag to pan, never so far that the picture leaves the frame. */
function createZoom(frame) {
  const scale = new Animated.Value(1);
  const offset = new Animated.ValueXY();
  let view = { zoom: 1, x: 0, y: 0 };
  let last;

  function adjust(factor, dx = 0, dy = 0) {
    const zoom = clamp(view.zoom * factor, 1, MAX_ZOOM);
    const within = (value, length) => clamp(value, (length * (1 - zoom)) / 2, (length * (zoom - 1)) / 2);
    const grown = zoom / view.zoom;
    view = { zoom, x: within(view.x * grown + dx, frame.width), y: within(view.y * grown + dy, frame.height) };
    scale.setValue(zoom);
    offset.setValue({ x: view.x, y: view.y });
  }

  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderGrant: () => (last = { dx: 0, dy: 0, gap: 0 }),
    onPanResponderMove: ({ nativeEvent }, { dx, dy }) => {
      const gap = spread(nativeEvent.touches);
      adjust(gap && last.gap ? gap / last.gap : 1, dx - last.dx, dy - last.dy);
      last = { dx, dy, gap };
    },
  });
  return { adjust, panHandlers, transform: [...offset.getTranslateTransform(), { scale }] };
}

export function ImageViewer(props) {
  return (
    <Ground value="page">
      <FullScreen {...props} />
    </Ground>
  );
}

function FullScreen({ source, label, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const frame = useWindowDimensions();
  const [{ adjust, panHandlers, transform }] = useState(() => createZoom(frame));
  return (
    <Overlay label={label} onClose={onClose}>
      <View style={[styles.fill, { backgroundColor: colors.page, paddingTop: top, paddingBottom: bottom }]}>
        <Row pad="lg">
          <Text variant="heading" role="heading" numberOfLines={2} flex>
            {label}
          </Text>
          <IconButton icon="magnify-minus-outline" label={t('uploads.zoomOut')} onPress={() => adjust(1 / ZOOM_STEP)} />
          <IconButton icon="magnify-plus-outline" label={t('uploads.zoomIn')} onPress={() => adjust(ZOOM_STEP)} />
          <IconButton icon="close" label={t('kit.close')} onPress={onClose} />
        </Row>
        <View style={styles.stage} {...panHandlers}>
          <Animated.View style={[styles.picture, { transform }]}>
            <Image
              source={source}
              accessibilityLabel={label}
              contentFit="contain"
              cachePolicy="memory"
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden', touchAction: 'none' },
  picture: { flex: 1, pointerEvents: 'none' },
});
