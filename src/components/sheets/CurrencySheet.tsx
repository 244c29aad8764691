import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { searchCurrencies } from '../../domain/currency';
import { EmptyListView } from '../EmptyListView';
import { OptionRow } from './OptionSheet';
import { Sheet } from './Sheet';
import { SheetSearchList } from './SheetSearchList';

interface CurrencySheetProps {
  value: string;
  onChange: (currency: string) => void;
  /** Also called after a choice. */
  onClose: () => void;
}

function CurrencyList({ value, onChange, onClose }: CurrencySheetProps) {
  const [searchText, setSearchText] = useState('');
  return (
    <SheetSearchList
      searchLabel="Search currencies"
      searchText={searchText}
      onSearchTextChange={setSearchText}
      items={searchCurrencies(searchText, value)}
      getKey={currency => currency.code}
      renderItem={({ code, name }) => (
        <OptionRow
          label={`${code} · ${name}`}
          isSelected={code === value}
          onPress={() => {
            onChange(code);
            onClose();
          }}
        />
      )}
      emptyView={
        <EmptyListView
          icon={SearchX}
          title="No matching currency"
          message="Try its three-letter code, such as EUR, or a country."
        />
      }
    />
  );
}

export function CurrencySheet(props: CurrencySheetProps) {
  return (
    <Sheet title="Currency" isFullHeight onClose={props.onClose}>
      <CurrencyList {...props} />
    </Sheet>
  );
}
