import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { useUnreadCount } from '../../queries/notices';

export function NoticeBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="bell-outline"
      label={count ? t('notices.unread', { count }) : t('notices.title')}
      count={count}
      onPress={() => navigation.navigate('Notices')}
    />
  );
}
