import { createListenerSet } from '../adapters/listenerSet';
import {
  OPTION_NAMES,
  OPTION_VALUES,
  type LaunchParameters,
  type OptionName,
  type PreviewOptions,
} from './previewOptions';

const { addListener, notifyListeners } = createListenerSet<OptionName>();

export const onOptionChange = addListener;

export function getOption<Name extends OptionName>(name: Name): PreviewOptions[Name] {
  return (localStorage.getItem(name) ?? OPTION_VALUES[name][0]) as PreviewOptions[Name];
}

export function storeOption(name: OptionName, value: string): void {
  const allowedValues: readonly string[] = OPTION_VALUES[name];
  if (!allowedValues.includes(value)) {
    throw new Error(
      `Option ${name} must be one of ${allowedValues.join(', ')}; received "${value}"`,
    );
  }
  localStorage.setItem(name, value);
  notifyListeners(name);
}

/** Stores the URL's options, and removes them and `data` from it so that a reload keeps the state. */
export function consumeUrlParameters(): LaunchParameters & Partial<PreviewOptions> {
  const url = new URL(location.href);
  const parameters = Object.fromEntries(url.searchParams);
  for (const name of OPTION_NAMES) {
    if (parameters[name] !== undefined) storeOption(name, parameters[name]);
    url.searchParams.delete(name);
  }
  url.searchParams.delete('data');
  history.replaceState(null, '', url);
  return parameters;
}
