import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../basics/layout';
import { IconButton } from '../controls/Button';
import { bind } from '../fields/bound';
import { Labelled } from '../fields/Labelled';
import { UploadButtons } from './UploadButtons';
import { UploadedImage } from './UploadedImage';

/** `value` is a list of upload ids. Each photo is uploaded as soon as it is taken. */
function PhotoPicker({ label, hint, error, value = [], onChange, max = 4 }) {
  const { t } = useTranslation();
  // An upload ends renders after it began, and must add to the list as it is by then.
  const add = useRef();
  useEffect(() => {
    add.current = ({ id }) => onChange([...value, id]);
  });
  return (
    <Labelled label={label} hint={hint} error={error}>
      {value.length > 0 ? (
        <Row wrap gap="md">
          {value.map((id, index) => {
            const name = t('uploads.numbered', { label, number: index + 1 });
            return (
              <View key={id}>
                <UploadedImage id={id} size={104} label={name} />
                <View style={styles.corner}>
                  <IconButton
                    icon="close"
                    label={t('uploads.remove', { label: name })}
                    onPress={() => onChange(value.filter((kept) => kept !== id))}
                  />
                </View>
              </View>
            );
          })}
        </Row>
      ) : null}
      {value.length < max ? <UploadButtons label={label} onUploaded={(upload) => add.current(upload)} /> : null}
    </Labelled>
  );
}

export const FormPhotoPicker = bind(PhotoPicker);

const styles = StyleSheet.create({ corner: { position: 'absolute', top: 2, right: 2 } });
