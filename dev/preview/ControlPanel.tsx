import { useSyncExternalStore } from 'react';
import { getOption, onOptionChange } from './optionStore';
import {
  OPTION_NAMES,
  OPTION_VALUES,
  type OptionName,
  type PreviewControls,
  type PreviewOptions,
} from './previewOptions';

function OptionSelect({ name, controls }: { name: OptionName; controls: PreviewControls }) {
  const value = useSyncExternalStore(onOptionChange, () => getOption(name));
  return (
    <label>
      <span>{name}</span>
      <select
        value={value}
        onChange={({ target }) =>
          controls.setOption(name, target.value as PreviewOptions[OptionName])
        }
      >
        {OPTION_VALUES[name].map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function ControlPanel({ controls }: { controls: PreviewControls }) {
  return (
    <>
      <h1>Gable preview</h1>
      <p>Simulate the phone and the store. Data stays in this browser.</p>
      {OPTION_NAMES.map(name => (
        <OptionSelect key={name} name={name} controls={controls} />
      ))}
      <a href="/?data=sample&plan=trial&storage=normal">Replace data with a sample household</a>
      <a href="/?data=empty&plan=none&storage=normal">Reset to a fresh install</a>
    </>
  );
}
