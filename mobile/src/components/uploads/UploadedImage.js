import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUploadSource } from '../../queries/uploads';
import { radius, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Row } from '../basics/layout';
import { Touchable } from '../basics/Touchable';
import { ImageViewer } from './ImageViewer';

/** A protected picture that opens full screen. It is a `size` square, or else as wide as its place and `height` tall. */
export function UploadedImage({ id, label, size, height = size ?? 200 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const source = useUploadSource(id);
  const [open, setOpen] = useState(false);
  const [outcome, setOutcome] = useState();
  return (
    <>
      <Touchable
        label={t('uploads.enlarge', { label })}
        onPress={() => setOpen(true)}
        style={[styles.frame, { width: size, height, backgroundColor: colors.sunken, borderColor: colors.border }]}
      >
        {outcome === 'loaded' ? null : (
          <Icon name={outcome === 'failed' ? 'image-broken-variant' : 'image-outline'} size={28} color="outline" />
        )}
        {/* Kept in memory only: an ID document must not outlive its viewer's sign-in on disk. */}
        <Image
          source={source}
          accessibilityLabel={label}
          contentFit={size ? 'cover' : 'contain'}
          cachePolicy="memory"
          onLoad={() => setOutcome('loaded')}
          onError={() => setOutcome('failed')}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {open ? <ImageViewer source={source} label={label} onClose={() => setOpen(false)} /> : null}
    </>
  );
}

export function PhotoStrip({ ids, label, size = 76 }) {
  const { t } = useTranslation();
  if (!ids?.length) return null;
  return (
    <Row wrap>
      {ids.map((id, index) => (
        <UploadedImage key={id} id={id} size={size} label={t('uploads.numbered', { label, number: index + 1 })} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
});
