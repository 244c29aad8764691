import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { AppliedReading } from '../domain/applyReading';
import type { DraftFields, RecordDraft } from '../domain/recordDraft';
import type { RecordFormValues } from '../domain/recordForm';
import { getFormFieldName, type Suggestion } from '../domain/suggestion';

/** `path` is a form field, or a part of one such as `cost.amount`. */
function isPendingAtPath({ field, isPending }: Suggestion, path: string): boolean {
  return isPending && getFormFieldName(field) === path.split('.')[0];
}

/** Tracks which values of `form` came from AI reading, and which of those the user has reviewed. */
export function useDraftSuggestions(
  initialDraft: RecordDraft,
  { getValues, setValue, subscribe }: UseFormReturn<RecordFormValues>,
) {
  const [suggestions, setSuggestions] = useState<Suggestion[]>([]);
  // A draft can be written before the next render, and must not hold a value without its suggestion.
  const suggestionsRef = useRef(suggestions);
  const isKindChosenRef = useRef(initialDraft.isKindChosen);

  function updateSuggestions(newSuggestions: Suggestion[]) {
    suggestionsRef.current = newSuggestions;
    setSuggestions(newSuggestions);
  }

  function addSuggestions(reading: AppliedReading) {
    for (const { field } of reading.suggestions) {
      const name = getFormFieldName(field);
      setValue(name, reading.values[name], { shouldDirty: true, shouldValidate: true });
    }
    updateSuggestions([...suggestionsRef.current, ...reading.suggestions]);
  }

  /** Records that the user edited or confirmed the form field at `path`. */
  function markFieldReviewed(path: string) {
    if (path === 'kind') isKindChosenRef.current = true;
    if (!suggestionsRef.current.some(suggestion => isPendingAtPath(suggestion, path))) return;
    updateSuggestions(
      suggestionsRef.current.map(suggestion =>
        isPendingAtPath(suggestion, path) ? { ...suggestion, isPending: false } : suggestion,
      ),
    );
  }

  const onFieldEdited = useEffectEvent(markFieldReviewed);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // Only the user's input has a type; `setValue` has none.
        callback: ({ name, type }) => {
          if (name && type === 'change') onFieldEdited(name);
        },
      }),
    [subscribe],
  );

  return {
    suggestions,
    addSuggestions,
    markFieldReviewed,
    isFieldPending: (path: string) =>
      suggestions.some(suggestion => isPendingAtPath(suggestion, path)),
    getDraftFields: (): DraftFields => ({
      values: getValues(),
      isKindChosen: isKindChosenRef.current,
      suggestions: suggestionsRef.current,
    }),
  };
}
