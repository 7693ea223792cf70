import { StateMessage } from '../../components/StateMessage/StateMessage';
import { DetailSection } from '../frame/DetailSection';
import { useQuickViewContext } from '../frame/QuickViewContext';

/** A section of a detail that says why it has no data. */
export function EmptySection({ title, message }: { title: string; message: string }) {
  const { view } = useQuickViewContext();
  return (
    <DetailSection title={title}>
      <StateMessage icon={view.icon} message={message} />
    </DetailSection>
  );
}
