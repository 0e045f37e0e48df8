import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }) {
  return (
    <EmptyState
      icon={error.temporary ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title="Could not load this"
      text={error.message}
      action={onRetry && { label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
