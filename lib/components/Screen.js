import {View} from 'react-native';

import {useRouter} from '../stores';
import FormScrollView from './FormScrollView';
import HeaderBar from './HeaderBar';
import IconButton from './IconButton';
import Label from './Label';
import Row from './Row';
import {useColors} from './theme';
import {useBackHandler} from './use-back-handler';

const styles = {
  screen: {flex: 1},
  title: {flex: 1},
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    padding: 16,
    gap: 12,
  },
  footer: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    gap: 12,
    padding: 16,
  },
};

/** A screen with a back button, scrolling content, and its main buttons in `footer`. */
export default function Screen({title, footer, onBack, children}) {
  const colors = useColors();
  const {popRoute} = useRouter();
  useBackHandler(onBack ?? popRoute);
  return (
    <View style={[styles.screen, {backgroundColor: colors.panel}]}>
      <HeaderBar>
        <IconButton
          icon="chevron-left"
          label="Back"
          onPress={onBack ?? popRoute}
        />
        <Label
          variant="title"
          role="heading"
          numberOfLines={1}
          style={styles.title}>
          {title}
        </Label>
      </HeaderBar>
      <FormScrollView contentContainerStyle={styles.content}>
        {children}
      </FormScrollView>
      {footer && (
        <Row wraps style={styles.footer}>
          {footer}
        </Row>
      )}
    </View>
  );
}
