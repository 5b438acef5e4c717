import Button from '@/components/common/Button';
import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import {findLink} from '@/utils/links';

type Props = {sourceText: string | null};

/** Renders nothing unless the Source holds an http or https link. */
export default function SourceLink({sourceText}: Props) {
  const {device} = useServices();
  const link = findLink(sourceText ?? '');
  if (!link) return null;
  return (
    <Button
      label={`Open ${link.host}`}
      icon="open-outline"
      variant="link"
      onPress={() =>
        runAction('The link did not open', () => device.openLink(link.url))
      }
      className="self-end"
    />
  );
}
