import AboutSection from '@/components/about/AboutSection';
import ScrollScreen from '@/components/common/ScrollScreen';
import ConflictsRow from '@/components/conflicts/ConflictsRow';
import AppearanceSection from '@/components/settings/AppearanceSection';
import ArchiveSection from '@/components/settings/ArchiveSection';
import FieldsSection from '@/components/settings/FieldsSection';
import SharingSection from '@/components/settings/SharingSection';
import SyncSection from '@/components/sync/SyncSection';

export default function SettingsRoute() {
  return (
    <ScrollScreen title="Settings">
      <SyncSection />
      <ConflictsRow />
      <SharingSection />
      <FieldsSection />
      <ArchiveSection />
      <AppearanceSection />
      <AboutSection />
    </ScrollScreen>
  );
}
