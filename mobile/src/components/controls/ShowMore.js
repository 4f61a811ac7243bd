import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../feedback/Banner';
import { Button } from './Button';

/** Under a paged list that shares its screen with other things. It draws nothing after the last page. */
export function ShowMore({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <>
      <ErrorBanner error={query.isFetchNextPageError && query.error} />
      <Button
        small
        variant="ghost"
        title={t('kit.showMore')}
        busy={query.isFetchingNextPage}
        onPress={query.loadMore}
      />
    </>
  );
}
