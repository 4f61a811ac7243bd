import { useTranslation } from 'react-i18next';
import { Icon } from '../basics/Icon';
import { Row } from '../basics/layout';
import { Touchable } from '../basics/Touchable';

const STARS = [1, 2, 3, 4, 5];

function glyph(star, value) {
  if (value >= star - 0.25) return 'star';
  return value >= star - 0.75 ? 'star-half-full' : 'star-outline';
}

/** Shows a rating, or with `onChange` asks for one. */
export function Stars({ value, onChange, size = onChange ? 48 : 16, disabled }) {
  const { t } = useTranslation();
  const draw = (star) => <Icon key={star} name={glyph(star, value ?? 0)} size={size} color="star" />;
  if (!onChange) {
    return (
      <Row gap="none" accessible role="img" aria-label={t('kit.rated', { value })}>
        {STARS.map(draw)}
      </Row>
    );
  }
  return (
    <Row gap="xs" justify="center" role="radiogroup" aria-label={t('kit.rating')}>
      {STARS.map((star) => (
        <Touchable
          key={star}
          role="radio"
          aria-checked={star === value}
          label={t('kit.stars', { count: star })}
          disabled={disabled}
          onPress={() => onChange(star)}
        >
          {draw(star)}
        </Touchable>
      ))}
    </Row>
  );
}
