import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SearchField } from '../../components/fields/SearchField';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { normalizeLine } from '../../domain/text';
import { ProblemExamples } from './ProblemExamples';
import { ProblemResults } from './ProblemResults';

export function SomethingBrokeScreen() {
  const [inputText, setInputText] = useState('');
  const searchText = normalizeLine(inputText);
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <NavigationBar title="Something broke?" />
        <View className="px-gutter pb-2">
          <SearchField
            label="Describe the problem"
            placeholder="What’s wrong?"
            autoFocus
            value={inputText}
            onChangeText={setInputText}
          />
        </View>
        {searchText === '' ? (
          <ProblemExamples onSelect={setInputText} />
        ) : (
          <ProblemResults searchText={searchText} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}
