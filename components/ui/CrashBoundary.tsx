import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { t } from '@/src/infrastructure/localization';
import { logged } from '@/src/shared/log';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen testID="crashed">
      <EmptyState danger icon="error" title={t('common.crash.title')} message={t('common.crash.message')}>
        <Button label={t('common.crash.back')} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}

/** Takes the place of children that throw, and offers to start them afresh. */
export function CrashBoundary({ children }: PropsWithChildren) {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={logged('Drawing a screen')}>
      {children}
    </ErrorBoundary>
  );
}
