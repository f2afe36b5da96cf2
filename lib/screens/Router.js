import {ErrorBoundary} from 'react-error-boundary';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {useColors} from '../components';
import {useApp} from '../stores';
import ScreenErrorFallback from './ScreenErrorFallback';
import {AccountScreen} from './account';
import {EditorScreen} from './editor';
import {ExportScreen} from './export';
import {HomeScreen} from './home';
import {ImportScreen} from './import';
import {NewDocumentScreen} from './new-document';
import {SettingsScreen} from './settings';

const styles = {
  fill: {flex: 1},
  hidden: {display: 'none'},
};

const SCREENS = {
  home: HomeScreen,
  newDocument: NewDocumentScreen,
  import: ImportScreen,
  editor: EditorScreen,
  export: ExportScreen,
  account: AccountScreen,
  settings: SettingsScreen,
};

/** Shows the top route. The routes below it stay mounted, so they keep their state. */
export default function Router() {
  const colors = useColors();
  const routes = useStore(useApp().routerStore, (state) => state.routes);
  return (
    <SafeAreaView style={[styles.fill, {backgroundColor: colors.bar}]}>
      <View style={styles.fill}>
        {routes.map(({key, name, params}, index) => {
          const RouteScreen = SCREENS[name];
          const isActive = index === routes.length - 1;
          return (
            <View
              key={key}
              style={[StyleSheet.absoluteFill, !isActive && styles.hidden]}>
              <ErrorBoundary FallbackComponent={ScreenErrorFallback}>
                <RouteScreen {...params} isActive={isActive} />
              </ErrorBoundary>
            </View>
          );
        })}
      </View>
    </SafeAreaView>
  );
}
