import { useMutation } from '@tanstack/react-query';
import { PaperworkIllustration } from '../../components/artwork/PaperworkIllustration';
import { Button } from '../../components/Button';
import { EmptyListView } from '../../components/EmptyListView';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen, ScreenContent, ScreenFooter } from '../../components/Screen';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useErrorToast } from '../../hooks/useErrorToast';

export function TrialOffer({ onClose }: { onClose: () => void }) {
  const { billing } = useDependencies();
  const showErrorToast = useErrorToast();
  const purchase = useMutation({
    mutationFn: () => billing.purchase('gable.annual'),
    onSuccess: outcome => outcome === 'purchased' && onClose(),
    onError: error => showErrorToast(error, 'Couldn’t reach the store. Try again.'),
  });
  return (
    <Screen>
      <NavigationBar leadingButton="close" onLeadingPress={onClose} />
      <ScreenContent hasFooter>
        <EmptyListView
          illustration={<PaperworkIllustration />}
          title="Your home, on record."
          message="Snap labels and receipts. Find the model, warranty and who to call when something breaks."
        />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label="Start 7-day free trial"
          isLoading={purchase.isPending}
          onPress={purchase.mutate}
        />
      </ScreenFooter>
    </Screen>
  );
}
