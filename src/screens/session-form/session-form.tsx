import { router, Stack } from 'expo-router';
import { type FormikErrors, getIn } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '../../components/button';
import { Column } from '../../components/flex';
import { FormFooter } from '../../components/form/form-footer';
import { FormScrollView } from '../../components/form/form-scroll-view';
import { QueryContent } from '../../components/query-content';
import { VirtualList, type VirtualListRef } from '../../components/virtual-list';
import type { SessionFormData } from '../../database/session-form';
import {
  appendAttemptRow,
  type AttemptRow,
  removeAttemptRow,
  type SessionFormValues,
  updateAttemptRow,
} from '../../domain/session-form';
import { useSpotFeatures } from '../../queries/features';
import { SPACING } from '../../theme/dimensions';
import { SessionDraftList } from '../sessions/session-draft-list';
import { AttemptCard } from './attempt-card';
import { AttemptPicker, type PickerTarget } from './attempt-picker';
import { SessionFields } from './session-fields';
import { useSessionForm } from './use-session-form';

export function SessionForm({ data }: { data: SessionFormData }): ReactNode {
  // A refetch can resolve to another session, for example after midnight. The form keeps its own.
  const [initialData] = useState(data);
  const { initialValues, storedDate, newRowIndex } = initialData;
  const listRef = useRef<VirtualListRef<AttemptRow>>(null);
  const [pickerTarget, setPickerTarget] = useState<PickerTarget | null>(null);

  function scrollToFirstError({ attempts, ...fieldErrors }: FormikErrors<SessionFormValues>): void {
    Keyboard.dismiss();
    if (Array.isArray(attempts) && Object.keys(fieldErrors).length === 0) {
      const index = attempts.findIndex(Boolean);
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    } else {
      listRef.current?.scrollToTop({ animated: false });
    }
  }

  function scrollRowIntoView(index: number): void {
    const list = listRef.current;
    if (list && index >= list.computeVisibleIndices().endIndex) {
      void list.scrollToIndex({ index, viewPosition: 1, animated: true });
    }
  }

  const form = useSessionForm(initialData, scrollToFirstError);
  const { values, errors, setValues } = form;

  function openPicker(target: PickerTarget): void {
    // Notes would otherwise regain focus when the picker closes, and scroll away from the row.
    Keyboard.dismiss();
    setPickerTarget(target);
  }

  function changeRow(rowId: string, change: Partial<AttemptRow>): void {
    void setValues((currentValues) => updateAttemptRow(currentValues, rowId, change));
  }

  function removeRow(rowId: string): void {
    void setValues((currentValues) => removeAttemptRow(currentValues, rowId));
  }

  async function addRow(): Promise<void> {
    await setValues(appendAttemptRow);
    listRef.current?.scrollToEnd();
  }

  return (
    <>
      <Stack.Screen options={{ title: storedDate ? 'Edit session' : 'New session' }} />
      <QueryContent query={useSpotFeatures(values.spotId)}>
        {(features) => (
          <>
            <VirtualList
              ref={listRef}
              data={values.attempts}
              keyExtractor={(row) => row.id}
              initialScrollIndex={newRowIndex}
              // Keeps the visible rows in position while those above them are first measured.
              maintainVisibleContentPosition={{ disabled: false }}
              renderScrollComponent={FormScrollView}
              contentContainerStyle={styles.list}
              ListHeaderComponent={
                <Column gap="lg">
                  <SessionDraftList
                    drafts={storedDate ? [] : data.drafts.filter(({ id }) => id !== values.id)}
                    navigate={router.replace}
                  />
                  <SessionFields form={form} spots={data.spots} />
                </Column>
              }
              renderItem={({ item: row, index }) => (
                <AttemptCard
                  row={row}
                  rowNumber={index + 1}
                  featureName={features.find((feature) => feature.id === row.featureId)?.name}
                  trickError={getIn(errors, `attempts[${index}].trick`)}
                  featureError={getIn(errors, `attempts[${index}].featureId`)}
                  onOpenPicker={openPicker}
                  onChange={changeRow}
                  onRemove={removeRow}
                  onExpand={scrollRowIntoView}
                />
              )}
            />
            <Button
              label="Add attempt"
              variant="tonal"
              icon={Plus}
              onPress={addRow}
              style={styles.addButton}
            />
            <FormFooter submit={form.submit} submitError={form.submitError} />
          </>
        )}
      </QueryContent>
      {pickerTarget && (
        <AttemptPicker
          target={pickerTarget}
          values={values}
          initialRows={initialValues.attempts}
          onChange={changeRow}
          onTargetChange={setPickerTarget}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  addButton: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
