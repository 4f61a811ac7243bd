import { formatMoney } from '@doorstep/core/money';
import { formatPhone } from '@doorstep/core/phones';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  ChipGroup,
  HeroCard,
  IconButton,
  ListRow,
  Screen,
  Stack,
  Text,
  useConfirm,
} from '../../components';
import { LANGUAGES, setLanguage } from '../../i18n';
import { useCities } from '../../queries/cities';
import { useMe, useSignOut, useUpdateMe } from '../../queries/me';
import { space, THEME_MODES, useTheme } from '../../theme';
import { NoticeBell } from '../Notices/NoticeBell';
import { NameSheet } from './NameSheet';

export default function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const city = useCities().data?.items.find(({ id }) => id === me.cityId);
  const [renaming, setRenaming] = useState(false);
  const link = (screen, icon, more) => (
    <ListRow icon={icon} title={t(`account.links.${screen}`)} onPress={() => navigation.navigate(screen)} {...more} />
  );

  async function leave() {
    if (await confirm({ ...t('account.signOut', { returnObjects: true }), icon: 'logout' })) signOut.mutate();
  }

  return (
    <Screen title={t('account.title')} actions={<NoticeBell />}>
      <HeroCard>
        <Stack gap="none" align="center">
          <Avatar name={me.name} size={64} />
          <Text variant="heading" align="center" style={styles.name}>
            {me.name}
          </Text>
          <Text color="muted">{formatPhone(me.phone)}</Text>
        </Stack>
        <IconButton
          icon="pencil-outline"
          label={t('account.rename')}
          style={styles.edit}
          onPress={() => setRenaming(true)}
        />
      </HeroCard>
      {me.role === 'customer' ? (
        <Card list>
          {link('Offers', 'gift-outline', { value: me.rewardBalance > 0 ? formatMoney(me.rewardBalance) : null })}
          {link('Addresses', 'map-marker-outline')}
          {link('CityCheck', 'city-variant-outline', { note: city?.name })}
          {link('MechanicApplication', 'account-wrench-outline')}
        </Card>
      ) : null}
      <Preferences />
      <Card list>
        {link('Help', 'help-circle-outline')}
        {link('Privacy', 'shield-lock-outline')}
      </Card>
      <Button
        variant="secondary"
        icon="logout"
        title={t('account.signOut.confirmLabel')}
        busy={signOut.isPending}
        onPress={leave}
      />
      {renaming ? <NameSheet onClose={() => setRenaming(false)} /> : null}
    </Screen>
  );
}

function Preferences() {
  const { t, i18n } = useTranslation();
  const { mode, setMode } = useTheme();
  const saveLanguage = useUpdateMe();

  // The phone changes at once, also offline. The server only keeps it for what it sends unasked.
  async function chooseLanguage(language) {
    await setLanguage(language);
    saveLanguage.mutate({ language });
  }

  return (
    <Card gap="lg">
      <ChipGroup
        label={t('account.language')}
        options={LANGUAGES.map(({ code, name }) => ({ value: code, label: name }))}
        value={i18n.language}
        onChange={chooseLanguage}
      />
      <ChipGroup
        label={t('account.theme.label')}
        options={THEME_MODES.map((value) => ({ value, label: t(`account.theme.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { alignSelf: 'stretch', marginTop: space.sm },
  edit: { position: 'absolute', top: space.md, right: space.md },
});
