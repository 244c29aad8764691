import { useState } from 'react';
import { useController } from 'react-hook-form';
import { SelectField } from '../../../components/fields/SelectField';
import { NameSheet } from '../../../components/sheets/NameSheet';
import { findEquivalentName } from '../../../domain/category';
import type { RecordFormValues } from '../../../domain/recordForm';
import { useCategories } from '../../../hooks/useRecordQueries';

/** No room has this value, because names are trimmed. */
const NEW_ROOM_VALUE = ' new room';

const COMMON_ROOM_NAMES = [
  'Kitchen',
  'Living room',
  'Bedroom',
  'Bathroom',
  'Laundry',
  'Basement',
  'Garage',
  'Outside',
];

/** A new room exists only in the form until the record is saved. */
export function RoomField() {
  const { field } = useController<RecordFormValues, 'roomName'>({ name: 'roomName' });
  const { data: rooms = [] } = useCategories('room');
  const [isNaming, setIsNaming] = useState(false);

  const roomNames = rooms.map(room => room.name);
  if (field.value !== null && !roomNames.includes(field.value)) roomNames.push(field.value);
  const options = [
    { value: '', label: 'No room' },
    ...roomNames.map(name => ({ value: name, label: name })),
    { value: NEW_ROOM_VALUE, label: 'New room…' },
  ];

  function selectOption(value: string) {
    if (value === NEW_ROOM_VALUE) setIsNaming(true);
    else field.onChange(value || null);
  }

  function addRoom(name: string) {
    setIsNaming(false);
    field.onChange(findEquivalentName(roomNames, name) ?? name);
  }

  return (
    <>
      <SelectField
        label="Room"
        options={options}
        value={field.value ?? ''}
        onChange={selectOption}
      />
      {isNaming && (
        <NameSheet
          title="New room"
          fieldLabel="Room name"
          submitLabel="Add room"
          suggestedNames={COMMON_ROOM_NAMES.filter(name => !findEquivalentName(roomNames, name))}
          onSubmit={addRoom}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
