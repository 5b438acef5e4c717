import {useIsLibraryLimited} from '@/hooks/import/usePhotoLibrary';

import LibraryAccessNote from './LibraryAccessNote';

export default function LimitedAccessNote() {
  if (!useIsLibraryLimited()) return null;
  return (
    <LibraryAccessNote message="Spolia can see only the photos you selected. Allow full access to import the rest, and whole albums." />
  );
}
