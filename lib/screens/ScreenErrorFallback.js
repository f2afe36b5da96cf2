import {Button, EmptyState, Screen} from '../components';

export default function ScreenErrorFallback({resetErrorBoundary}) {
  return (
    <Screen title="">
      <EmptyState
        icon="alert-circle-outline"
        title="This screen stopped working"
        message="Your documents are not affected.">
        <Button
          label="Try again"
          variant="primary"
          onPress={() => resetErrorBoundary()}
        />
      </EmptyState>
    </Screen>
  );
}
