import { useRefreshPlace } from '../../hooks/useRefreshPlace';
import type { QuickViewProps } from '../QuickView';
import { QuickViewCard, type CardContent } from './QuickViewCard';
import { QuickViewContext, type QuickViewContextValue } from './QuickViewContext';
import { QuickViewDetail } from './QuickViewDetail';
import { RenderErrorBoundary } from './RenderErrorBoundary';

interface QuickViewHostProps extends QuickViewProps, QuickViewContextValue {
  part: 'Card' | 'Detail';
}

/** Renders a view's card or detail. A render error shows that view's failed state and leaves the picker usable. */
export function QuickViewHost({ part, place, forecast, ...context }: QuickViewHostProps) {
  // Cached data may have caused the error, and the error has unmounted its query.
  const refreshUnmountedQueries = useRefreshPlace(place, 'inactive');
  const Content = context.view[part];

  function renderFailure(reset: () => void) {
    const failure = { status: 'failed', retry: () => void refreshUnmountedQueries().then(reset) } as const;
    return part === 'Card' ? (
      <QuickViewCard remoteData={failure} getContent={(content: CardContent) => content} />
    ) : (
      <QuickViewDetail remoteData={failure} providerIds={[]}>
        {() => null}
      </QuickViewDetail>
    );
  }

  return (
    <QuickViewContext value={context}>
      <RenderErrorBoundary key={context.view.id} renderFallback={renderFailure}>
        <Content place={place} forecast={forecast} />
      </RenderErrorBoundary>
    </QuickViewContext>
  );
}
