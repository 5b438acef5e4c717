type Props = {sourceItemId: string; targetItemId: string};

export default function BannerSuggestions(_props: Props) {
  return null;
}
