import { useUpdateSettings } from '../../hooks/useSettings';
import { TrialOffer } from './TrialOffer';

export function FirstLaunchScreen() {
  const { mutate: updateSettings } = useUpdateSettings();
  return <TrialOffer onClose={() => updateSettings({ hasCompletedFirstLaunch: true })} />;
}
