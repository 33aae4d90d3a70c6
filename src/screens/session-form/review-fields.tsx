import { getIn } from 'formik';
import type { ReactNode } from 'react';

import { ChipField } from '../../components/form/chip-field';
import { TextField } from '../../components/form/text-field';
import type { SaveForm } from '../../components/form/use-save-form';
import { MARKS, type Session } from '../../domain/model';

export function ReviewFields<Values extends Pick<Session, 'mark' | 'notes'>>({
  form: { values, errors, setField },
}: {
  form: SaveForm<Values>;
}): ReactNode {
  return (
    <>
      <ChipField
        label="Session mark"
        values={MARKS}
        columnCount={5}
        selectedValue={values.mark}
        onSelect={(mark) => setField('mark', mark)}
      />
      <TextField
        label="Notes"
        placeholder="Snow, speed, what clicked"
        multiline
        value={values.notes}
        error={getIn(errors, 'notes')}
        onChangeText={(notes) => setField('notes', notes)}
      />
    </>
  );
}
