import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash-2';
import { Platform } from 'react-native';
import { PolicyLayout, type PolicySection } from './PolicyLayout';

const BACKUP_TEXT =
  Platform.OS === 'android'
    ? 'If Android backup is on, it includes your records but not your photos, which are too large for it. Use Export all to keep a copy of those. A direct transfer to a new phone includes both on Android 9 and later.'
    : 'If you back up this phone to iCloud or a computer, or transfer it to a new phone, your records and photos are included.';

const SECTIONS: PolicySection[] = [
  {
    icon: Sparkles,
    heading: 'When you choose Read with AI',
    text: 'Once you allow it, that one photo goes to Gable’s reading service, along with your phone’s language. The service sends back what it read and keeps neither the photo nor its text. Gable removes the location from every photo you add.',
  },
  {
    icon: Share,
    heading: 'When you share or export',
    text: 'A photo, a warranty claim or an export goes only where you send it. An export has no password, so anyone who has the file can read it.',
  },
  { icon: Cloud, heading: 'When your phone backs up', text: BACKUP_TEXT },
  {
    icon: CreditCard,
    heading: 'Your plan',
    text: 'Your phone’s app store handles payment, and Gable asks it which plan you have. Gable never sees your name or card, and the store never sees your records.',
  },
  {
    icon: Trash,
    heading: 'Deleting',
    text: 'Deleting a record removes it and its photos from this phone. Deleting Gable removes everything. Exports and backups stay until you delete them too.',
  },
];

export function PrivacyScreen() {
  return (
    <PolicyLayout
      title="Privacy"
      headline="Your records stay on this phone."
      summary="Gable has no account, no ads and no tracking. Here is what can leave your phone, and when."
      sections={SECTIONS}
    />
  );
}
