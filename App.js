import {useEffect, useState} from 'react';
import {KeyboardAvoidingView, StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {DARK_THEME, LIGHT_THEME, MessageBar} from './lib/components';
import Router from './lib/screens/Router';
import {AppContext, createAccountStore, createApp} from './lib/stores';

const styles = {
  app: {flex: 1},
};

export default function App({services}) {
  const [app] = useState(() => createApp(services));
  const isDark = useColorScheme() === 'dark';

  useEffect(() => {
    app.repository.removeTemporaryFiles().catch(console.error);
    app.getResource(createAccountStore).getState().refreshAccount();
  }, [app]);

  useEffect(
    () =>
      app.services.incomingFiles.subscribe((file) =>
        app.routerStore.getState().pushRoute('import', {file}),
      ),
    [app],
  );

  return (
    <AppContext value={app}>
      <SafeAreaProvider>
        <KeyboardAvoidingView behavior="padding" style={styles.app}>
          <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <Router />
            <MessageBar />
          </PaperProvider>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </AppContext>
  );
}
