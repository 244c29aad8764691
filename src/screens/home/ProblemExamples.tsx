import Wrench from 'lucide-react-native/icons/wrench';
import { EmptyListView } from '../../components/EmptyListView';
import { ChipGroup, FilterChip } from '../../components/FilterChip';
import { ScreenContent } from '../../components/Screen';

const EXAMPLE_PROBLEMS = ['No hot water', 'Fridge is warm', 'Washer won’t spin', 'No heat'];

export function ProblemExamples({ onSelect }: { onSelect: (problem: string) => void }) {
  return (
    <ScreenContent>
      <EmptyListView
        icon={Wrench}
        tone="warning"
        title="Say it in your own words"
        message="Name the thing or what it’s doing. A brand or part of a serial number works too."
      >
        <ChipGroup className="max-w-full justify-center">
          {EXAMPLE_PROBLEMS.map(problem => (
            <FilterChip key={problem} label={problem} onPress={() => onSelect(problem)} />
          ))}
        </ChipGroup>
      </EmptyListView>
    </ScreenContent>
  );
}
