import FilingQueueScreen from '@/components/filing/FilingQueueScreen';
import {useFilingScope} from '@/hooks/filing/useFilingScope';

export default function ToFileRoute() {
  const {scope, clearScope} = useFilingScope();
  return (
    <FilingQueueScreen
      key={scope.label}
      scope={scope}
      onClearScope={clearScope}
    />
  );
}
