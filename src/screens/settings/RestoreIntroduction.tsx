import Eye from 'lucide-react-native/icons/eye';
import Images from 'lucide-react-native/icons/images';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { CardList } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ScreenContent } from '../../components/Screen';
import { ArchiveHeader } from './ArchiveHeader';

export function RestoreIntroduction() {
  return (
    <ScreenContent hasFooter>
      <ArchiveHeader
        badge="restore"
        title="Bring your records back"
        message="Choose a zip made with Export all, on this phone or your old one."
      />
      <CardList>
        <ListRow
          title="You see it first"
          subtitle="Gable checks the whole zip and shows what it holds before adding anything."
          leading={<IconTile icon={Eye} />}
        />
        <ListRow
          title="Nothing is replaced"
          subtitle="Only what this phone lacks is added, so you get no duplicates."
          leading={<IconTile icon={ShieldCheck} />}
        />
        <ListRow
          title="Missing photos return"
          subtitle="If your records came back from a backup without their photos, this adds them."
          leading={<IconTile icon={Images} />}
        />
      </CardList>
    </ScreenContent>
  );
}
