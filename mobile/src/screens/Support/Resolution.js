import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useCityTime } from '../../i18n/times';

export function Resolution({ request: { resolvedAt, resolution } }) {
  const { t } = useTranslation();
  const when = useCityTime();
  return resolvedAt ? (
    <Banner tone="success" title={t('support.resolved', { when: when.dayTime(resolvedAt) })} message={resolution} />
  ) : null;
}
