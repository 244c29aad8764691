import type { RootScreenProps } from '../../navigation/types';
import { TrialOffer } from './TrialOffer';

export function PlansScreen({ navigation }: RootScreenProps<'Plans'>) {
  return <TrialOffer onClose={() => navigation.goBack()} />;
}
