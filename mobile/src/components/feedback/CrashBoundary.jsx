import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

function CrashScreen({ resetErrorBoundary }) {
  const navigation = use(NavigationContext);
  return (
    <Screen title="Milk Orders" back={navigation?.canGoBack()} scroll>
      <EmptyState
        icon="alert-circle-outline"
        title="Could not show this screen"
        text="Nothing that you saved is lost. Anything waiting to sync will still be sent."
        action={{ label: 'Try again', icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

/** Shows a way on in place of children that throw while rendering. Takes ErrorBoundary's props. */
export const CrashBoundary = (props) => <ErrorBoundary FallbackComponent={CrashScreen} {...props} />;
