import { getUserMessage } from '../domain/errors';
import { InlineAlert } from './InlineAlert';

/** Reports a form's failed save. Absent while `error` is null. */
export function SaveErrorAlert({ error }: { error: Error | null }) {
  if (error === null) return null;
  const message = getUserMessage(error, 'Everything you entered is still here. Try again.');
  return <InlineAlert tone="danger" title="Couldn’t save" message={message} />;
}
