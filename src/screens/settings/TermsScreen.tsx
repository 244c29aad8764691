import CreditCard from 'lucide-react-native/icons/credit-card';
import Eye from 'lucide-react-native/icons/eye';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { PolicyLayout, type PolicySection } from './PolicyLayout';

const SECTIONS: PolicySection[] = [
  {
    icon: CreditCard,
    heading: 'Plans',
    text: 'Adding and editing need a plan. Monthly and Annual are subscriptions, and Lifetime is one payment. Your phone’s app store shows the price, takes the payment and handles refunds.',
  },
  {
    icon: RefreshCw,
    heading: 'Trials and renewals',
    text: 'A free trial becomes a paid subscription, and a subscription renews, unless you cancel in the store at least 24 hours before it ends. Deleting Gable or buying Lifetime doesn’t cancel it.',
  },
  {
    icon: Eye,
    heading: 'If your plan ends',
    text: 'Nothing is deleted or locked away. You can still view, search, call, share and export.',
  },
  {
    icon: Smartphone,
    heading: 'Keep your own copy',
    text: 'We have no copy of your records, so we can’t bring them back if your phone is lost or Gable is deleted. Use Export all from time to time.',
  },
  {
    icon: Sparkles,
    heading: 'Check what matters',
    text: 'AI reading can misread a photo, and your phone can delay a reminder. Your warranty’s own terms decide what is covered and until when.',
  },
  {
    icon: Scale,
    heading: 'Your license',
    text: 'You may use Gable under the standard terms of the store you got it from. It is provided as is, as far as the law allows. Nothing here limits your rights as a consumer.',
  },
];

export function TermsScreen() {
  return (
    <PolicyLayout
      title="Terms"
      headline="What you put in Gable is yours."
      summary="We claim no rights to your records or photos. By using Gable you agree to these terms."
      sections={SECTIONS}
    />
  );
}
