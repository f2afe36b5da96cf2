import {View} from 'react-native';
import {Icon} from 'react-native-paper';

import {Button, Label, Row, useColors} from '../../components';
import {useAccountStore, useRouter} from '../../stores';

const NOTICES = {
  locked: {
    icon: 'lock-outline',
    title: 'AI tools are part of Premium',
    message: 'Upgrade to unlock all three.',
  },
  offline: {
    icon: 'cloud-off-outline',
    title: 'Connect to use AI tools',
    message: 'They run on Deckle’s server. Everything else works offline.',
  },
  unverified: {
    icon: 'cloud-sync-outline',
    title: 'Your plan needs to be confirmed',
    message:
      'Deckle checks it at least once a week. Make sure that you are online.',
  },
};

const styles = {
  notice: {gap: 12, paddingVertical: 8},
  text: {flex: 1},
};

/** Says why no job can start. `access` is a result of getAiAccess. */
export default function AccessNotice({access}) {
  const colors = useColors();
  const {pushRoute} = useRouter();
  const {refreshAccount} = useAccountStore();
  const {icon, title, message} = NOTICES[access];
  return (
    <>
      <Row style={styles.notice}>
        <Icon source={icon} size={32} color={colors.primary} />
        <View style={styles.text}>
          <Label variant="strong">{title}</Label>
          <Label variant="caption">{message}</Label>
        </View>
      </Row>
      {access === 'locked' && (
        <Button
          label="Upgrade"
          variant="primary"
          onPress={() => pushRoute('account')}
        />
      )}
      {access === 'unverified' && (
        <Button label="Check now" variant="primary" onPress={refreshAccount} />
      )}
    </>
  );
}
