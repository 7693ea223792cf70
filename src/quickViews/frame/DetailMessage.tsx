import { StateMessage } from '../../components/StateMessage/StateMessage';
import { DetailSection } from './DetailSection';
import { useQuickViewContext } from './QuickViewContext';

/** Replaces the content of a detail whose data loaded but has nothing current. */
export function DetailMessage({ message }: { message: string }) {
  const { view } = useQuickViewContext();
  return (
    <DetailSection>
      <StateMessage icon={view.icon} message={message} />
    </DetailSection>
  );
}
