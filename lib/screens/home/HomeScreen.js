import {useCallback, useEffect, useState} from 'react';
import {View} from 'react-native';

import {
  Button,
  EmptyState,
  HeaderBar,
  IconButton,
  SearchField,
  useBackHandler,
  useColors,
} from '../../components';
import {createTextMatcher, getUserMessage} from '../../runtime';
import {useApp, useRouter, useShowMessage} from '../../stores';
import DocumentGrid from './DocumentGrid';
import Wordmark from './Wordmark';

const styles = {
  screen: {flex: 1},
  search: {flex: 1, marginHorizontal: 8},
  floatingActions: {
    position: 'absolute',
    right: 12,
    bottom: 12,
    alignItems: 'flex-end',
    gap: 10,
  },
};

export default function HomeScreen({isActive}) {
  const colors = useColors();
  const {repository} = useApp();
  const {pushRoute} = useRouter();
  const showMessage = useShowMessage();
  const [summaries, setSummaries] = useState(null);
  const [query, setQuery] = useState(null);
  useBackHandler(() => setQuery(null), isActive && query !== null);

  const loadSummaries = useCallback(() => {
    repository
      .listDocuments()
      .then(setSummaries, (error) =>
        showMessage(
          getUserMessage(
            error,
            'Your documents could not be listed. Restart Deckle to try again.',
          ),
        ),
      );
  }, [repository, showMessage]);

  useEffect(() => {
    if (isActive) loadSummaries();
  }, [isActive, loadSummaries]);

  const matchesQuery = createTextMatcher(query ?? '');
  const actions = (
    <>
      <Button
        icon="tray-arrow-down"
        label="Import"
        onPress={() => pushRoute('import')}
      />
      <Button
        icon="plus"
        label="New"
        variant="primary"
        onPress={() => pushRoute('newDocument')}
      />
    </>
  );
  return (
    <View style={[styles.screen, {backgroundColor: colors.workspace}]}>
      <HeaderBar>
        {query === null ? (
          <>
            <Wordmark />
            <IconButton
              icon="magnify"
              label="Search"
              onPress={() => setQuery('')}
            />
            <IconButton
              icon="account-circle-outline"
              label="Account"
              onPress={() => pushRoute('account')}
            />
            <IconButton
              icon="cog-outline"
              label="Settings"
              onPress={() => pushRoute('settings')}
            />
          </>
        ) : (
          <SearchField
            label="Search documents"
            value={query}
            onChange={setQuery}
            onClose={() => setQuery(null)}
            style={styles.search}
          />
        )}
      </HeaderBar>
      {summaries?.length === 0 && (
        <EmptyState
          icon="draw"
          title="No documents yet"
          message="Start with a blank page, or bring in a photo or a file from another app.">
          {actions}
        </EmptyState>
      )}
      {summaries?.length > 0 && (
        <>
          <DocumentGrid
            summaries={summaries.filter(({name}) => matchesQuery(name))}
            onChange={loadSummaries}
          />
          <View pointerEvents="box-none" style={styles.floatingActions}>
            {actions}
          </View>
        </>
      )}
    </View>
  );
}
