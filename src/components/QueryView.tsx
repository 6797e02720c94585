/** Shows a query's loading and failed states, and otherwise its data. */
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeError } from '../common/app-error';
import { getText } from '../i18n/text';
import { BusyIndicator } from './BusyIndicator';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

export function QueryView<Data>({
  query,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.isError) {
    return (
      <EmptyState
        icon="alert"
        title={getText('state.loadFailed')}
        hint={describeError(query.error)}
      >
        <Button
          label={getText('action.retry')}
          onPress={() => query.refetch()}
        />
      </EmptyState>
    );
  }
  if (query.isPending) {
    return (
      <View className="flex-1 items-center justify-center p-4">
        <BusyIndicator label={getText('state.loading')} />
      </View>
    );
  }
  return children(query.data);
}
