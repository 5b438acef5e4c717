import AppText from './AppText';

type Props = {children: string};

export default function SectionLabel({children}: Props) {
  return (
    <AppText role="heading" variant="label" tone="soft">
      {children}
    </AppText>
  );
}
