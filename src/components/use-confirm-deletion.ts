import { useServices } from '../services/services-context';

type AlternativeAction = { label: string; explanation: string; onPress: () => void };

/** `question` has to count what the deletion removes. */
type ConfirmDeletion = (
  question: string,
  onConfirm: () => void,
  alternative?: AlternativeAction,
) => void;

export function useConfirmDeletion(): ConfirmDeletion {
  const { showConfirmation } = useServices();
  return (question, onConfirm, alternative) => {
    const deleteAction = { label: 'Delete', isDestructive: true, onPress: onConfirm };
    showConfirmation({
      // Android truncates an alert's title after two lines, so the question is in the message.
      title: "Deleting can't be undone",
      message: alternative ? `${question}\n\n${alternative.explanation}` : question,
      cancelLabel: 'Cancel',
      actions: alternative ? [alternative, deleteAction] : [deleteAction],
    });
  };
}
